import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { usePeople } from '@/lib/api/people';
import type { Source } from '@/lib/api/readings';
import { labelSources } from '@/lib/i18n/descriptions/source';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getFirstName } from '@/lib/people/person';
import { SOURCE_ICONS, type SourceOwners } from './source-links';
import { SourceSheet } from './SourceSheet';

/** Each chip opens a sheet that explains its source and leads to the screen that shows it. */
export function SourceChips({ sources, ...owners }: SourceOwners & { sources: readonly Source[] }) {
  const formatter = useI18n();
  const { t } = formatter;
  const { data: people = [] } = usePeople();
  const [openSource, setOpenSource] = useState<Source | null>(null);

  function findName(personId?: string | null): string | undefined {
    const person = people.find(({ id }) => id === personId);
    return person && getFirstName(person);
  }

  const coupleNames = { bride: findName(owners.personId), groom: findName(owners.partnerId) };
  const ownerNames = { ...coupleNames, prashna: t('glossary.prashna.name') };

  return (
    <View className="flex-row flex-wrap gap-2">
      {[...labelSources(formatter, sources, coupleNames)].map(([label, source]) => (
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
          ownerName={openSource.chart && ownerNames[openSource.chart]}
          onClose={() => setOpenSource(null)}
        />
      )}
    </View>
  );
}
