import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import type { Person } from '@/lib/api/people';
import { useI18n } from '@/lib/i18n/use-i18n';
import { formatBirthSummary } from '@/lib/people/person';

interface PersonRowProps {
  person: Person;
  isHighlighted: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

export function PersonRow({ person, isHighlighted, trailing, onPress }: PersonRowProps) {
  const formatter = useI18n();
  return (
    <ListRow
      title={
        <Text weight="semibold" numberOfLines={1}>
          {person.name}
        </Text>
      }
      subtitle={formatBirthSummary(person, formatter)}
      leading={<Avatar name={person.name} isMuted={!isHighlighted} />}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
