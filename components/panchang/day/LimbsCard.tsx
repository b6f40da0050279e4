import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/List';
import { Term, type GlossaryTerm } from '@/components/ui/Term';
import { Caption, Text } from '@/components/ui/Text';
import { formatKarana, formatNityaYoga, formatTithi } from '@/lib/i18n/panchang-labels';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { LimbEntry, PanchangDay } from '@/lib/panchang/day';
import { containsInstant } from '@/lib/panchang/span';
import { useCityClock } from '../use-city-clock';

interface LimbRowProps {
  day: PanchangDay;
  now: Date;
  label: string;
  term: GlossaryTerm;
  entries: LimbEntry[];
  formatName: (index: number) => string;
}

function LimbRow({ day, now, label, term, entries, formatName }: LimbRowProps) {
  const { t } = useI18n();
  const clock = useCityClock(day.date);
  const currentEntry =
    entries.length > 1 && containsInstant(day, now)
      ? entries.find(({ end }) => now < end)
      : undefined;
  return (
    <View className="py-2.5">
      <Term term={term} label={label} className="self-start" />
      {entries.map((entry) => (
        <View key={entry.index} className="flex-row flex-wrap items-center gap-x-2 py-0.5">
          <Text weight="semibold">{formatName(entry.index)}</Text>
          {entry === currentEntry && <Badge label={t('common.now')} color="accent" />}
          <Caption className="grow text-right">
            {t('panchang.until', { time: clock.formatInstant(entry.end) })}
          </Caption>
        </View>
      ))}
    </View>
  );
}

/** Every tithi, nakshatra, yoga, karana and Moon sign of the day, with its end. */
export function LimbsCard({ day, now }: { day: PanchangDay; now: Date }) {
  const { t, formatNakshatra, formatSign } = useI18n();
  const limbs: Omit<LimbRowProps, 'day' | 'now'>[] = [
    {
      label: t('panchang.limbs.tithi'),
      term: 'tithi',
      entries: day.tithis,
      formatName: (index) => formatTithi(t, index),
    },
    {
      label: t('panchang.limbs.nakshatra'),
      term: 'nakshatra',
      entries: day.nakshatras,
      formatName: formatNakshatra,
    },
    {
      label: t('panchang.limbs.yoga'),
      term: 'panchangYoga',
      entries: day.yogas,
      formatName: (index) => formatNityaYoga(t, index),
    },
    {
      label: t('panchang.limbs.karana'),
      term: 'karana',
      entries: day.karanas,
      formatName: (index) => formatKarana(t, index),
    },
    {
      label: t('panchang.moonSign'),
      term: 'rashi',
      entries: day.moonSigns,
      formatName: formatSign,
    },
  ];
  return (
    <ListCard>
      {limbs.map((limb) => (
        <LimbRow key={limb.term} day={day} now={now} {...limb} />
      ))}
    </ListCard>
  );
}
