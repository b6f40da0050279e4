import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { usePeople } from '@/lib/api/people';
import type { Source } from '@/lib/api/readings';
import { formatSourceLabel } from '@/lib/i18n/descriptions/source';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getFirstName } from '@/lib/people/person';
import { getOwnerId, SOURCE_ICONS, type SourceOwners } from './source-links';
import { SourceSheet } from './SourceSheet';

/** Each chip opens a sheet that explains its source and leads to the screen that shows it. */
export function SourceChips({ sources, ...owners }: SourceOwners & { sources: readonly Source[] }) {
  const formatter = useI18n();
  const { t } = formatter;
  const { data: people = [] } = usePeople();
  const [openSource, setOpenSource] = useState<Source | null>(null);

  function findPartnerName(source: Source): string | undefined {
    if (source.chart !== 'bride' && source.chart !== 'groom') return undefined;
    const person = people.find(({ id }) => id === getOwnerId(source, owners));
    return person && getFirstName(person);
  }

  function formatChipLabel(source: Source): string {
    const label = formatSourceLabel(formatter, source);
    const owner = findPartnerName(source);
    return owner ? t('readings.sources.labels.owned', { owner, label }) : label;
  }

  // Two stays of a planet in one sign have one label, and one chip stands for both.
  const sourcesByLabel = new Map<string, Source>();
  for (const source of sources) {
    const label = formatChipLabel(source);
    if (!sourcesByLabel.has(label)) sourcesByLabel.set(label, source);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {[...sourcesByLabel].map(([label, source]) => (
        <Badge
          key={label}
          label={label}
          color="primary"
          icon={SOURCE_ICONS[source.type]}
          onPress={() => setOpenSource(source)}
        />
      ))}
      {openSource && (
        <SourceSheet
          source={openSource}
          owners={owners}
          ownerName={
            openSource.chart === 'prashna'
              ? t('glossary.prashna.name')
              : findPartnerName(openSource)
          }
          onClose={() => setOpenSource(null)}
        />
      )}
    </View>
  );
}
