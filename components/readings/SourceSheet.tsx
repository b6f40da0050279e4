import { router, type Href } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { PlanetTile } from '@/components/ui/PlanetTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Source } from '@/lib/api/readings';
import { describeSource } from '@/lib/i18n/descriptions/source';
import { useI18n } from '@/lib/i18n/use-i18n';
import { selectPerson } from '@/lib/stores/selected-person';
import { findSourceLink, getOwnerId, SOURCE_ICONS, type SourceOwners } from './source-links';

interface SourceSheetProps {
  source: Source;
  owners: SourceOwners;
  /** Set when the source is not from the reader's own birth chart. */
  ownerName?: string;
  onClose: () => void;
}

export function SourceSheet({ source, owners, ownerName, onClose }: SourceSheetProps) {
  const formatter = useI18n();
  const { label, fact, meanings } = describeSource(formatter, source);
  const link = findSourceLink(source, owners);

  function openScreen(href: Href) {
    onClose();
    selectPerson(getOwnerId(source, owners));
    router.navigate(href);
  }

  return (
    <Sheet
      title={label}
      subtitle={ownerName}
      leading={
        'planet' in source ? (
          <PlanetTile body={source.planet} size={44} />
        ) : (
          <IconTile name={SOURCE_ICONS[source.type]} size={44} />
        )
      }
      onClose={onClose}
    >
      <Text>{fact}</Text>
      {meanings.length > 0 && (
        <ListCard>
          {meanings.map(({ title, text }) => (
            <ListRow key={title} title={title} subtitle={text} />
          ))}
        </ListCard>
      )}
      {link && (
        <Button
          label={formatter.t(`readings.sources.links.${link.labelKey}`)}
          onPress={() => openScreen(link.href)}
        />
      )}
    </Sheet>
  );
}
