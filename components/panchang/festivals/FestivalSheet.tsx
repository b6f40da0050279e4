import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FactRow, type Fact } from '@/components/ui/Facts';
import { ListCard } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Heading, Text } from '@/components/ui/Text';
import { getItem } from '@/lib/collections';
import type { CityClock } from '@/lib/i18n/city-clock';
import { formatFestivalName, formatFestivalReason } from '@/lib/i18n/festival-labels';
import { formatTithiName } from '@/lib/i18n/panchang-labels';
import type { Translate } from '@/lib/i18n/translator';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { Festival } from '@/lib/panchang/festivals';
import { useCityClock } from '../use-city-clock';

function listTimeFacts(festival: Festival, t: Translate, clock: CityClock): Fact[] {
  if (festival.calendar === 'solar') {
    return [
      {
        label: t('festivals.times.ingress'),
        value: clock.formatInstantWithDate(festival.ingress),
        term: 'sankranti',
      },
    ];
  }
  const { ekadashi, rite, bhadraEnd, moonrise, tithi } = festival;
  const tithiName = { tithi: formatTithiName(t, festival.tithiIndex) };
  const facts: (Fact | null)[] = [
    ekadashi && {
      label: t('festivals.times.parana'),
      value: clock.formatInterval(ekadashi.parana),
      term: 'parana',
    },
    rite && { label: t(`festivals.dayParts.${rite.dayPart}`), value: clock.formatInterval(rite) },
    bhadraEnd && {
      label: t('festivals.times.bhadraEnd'),
      value: clock.formatInstant(bhadraEnd),
      term: 'bhadra',
    },
    moonrise && { label: t('panchang.moonrise'), value: clock.formatInstant(moonrise) },
    {
      label: t('festivals.times.tithiStart', tithiName),
      value: clock.formatInstantWithDate(tithi.start),
    },
    {
      label: t('festivals.times.tithiEnd', tithiName),
      value: clock.formatInstantWithDate(tithi.end),
    },
  ];
  return facts.filter((fact) => fact !== null);
}

function FestivalDetails({ festival, hasHeading }: { festival: Festival; hasHeading: boolean }) {
  const formatter = useI18n();
  const { t } = formatter;
  const clock = useCityClock(festival.date);
  return (
    <>
      {hasHeading && <Heading className="pt-2">{formatFestivalName(formatter, festival)}</Heading>}
      <Text>{t(`festivals.entries.${festival.key}.description`)}</Text>
      <ListCard>
        {listTimeFacts(festival, t, clock).map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
      </ListCard>
      <Banner
        icon="help-circle-outline"
        title={t('festivals.whyThisDate')}
        message={formatFestivalReason(formatter, festival)}
      />
    </>
  );
}

interface FestivalSheetProps {
  /** One or more festivals of one date. The first names the sheet. */
  festivals: Festival[];
  onOpenDay?: (date: string) => void;
  onClose: () => void;
}

export function FestivalSheet({ festivals, onOpenDay, onClose }: FestivalSheetProps) {
  const formatter = useI18n();
  const firstFestival = getItem(festivals, 0);
  return (
    <Sheet
      title={formatFestivalName(formatter, firstFestival)}
      subtitle={formatter.formatDate(firstFestival.date, 'weekdayDayMonth')}
      onClose={onClose}
    >
      {festivals.map((festival) => (
        <FestivalDetails
          key={festival.key}
          festival={festival}
          hasHeading={festival !== firstFestival}
        />
      ))}
      {onOpenDay && (
        <Button
          variant="secondary"
          label={formatter.t('festivals.openDay')}
          onPress={() => onOpenDay(firstFestival.date)}
        />
      )}
    </Sheet>
  );
}
