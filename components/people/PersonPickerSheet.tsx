import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import type { Person } from '@/lib/api/people';
import { useI18n } from '@/lib/i18n/use-i18n';
import { PersonRow } from './PersonRow';
import { useAddPerson } from './use-add-person';

interface PersonPickerSheetProps {
  title: string;
  subtitle?: string;
  people: readonly Person[];
  selectedId?: string;
  onSelect: (person: Person) => void;
  onClose: () => void;
  /** After adding a person, return to this screen and not to the Kundli. */
  returnsToCaller?: boolean;
  /** Further actions, below "Add person". */
  children?: ReactNode;
}

export function PersonPickerSheet({
  title,
  subtitle,
  people,
  selectedId,
  onSelect,
  onClose,
  returnsToCaller,
  children,
}: PersonPickerSheetProps) {
  const { t } = useI18n();
  const addPerson = useAddPerson({ returnsToCaller });
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {people.length > 0 && (
        <ListCard>
          {people.map((person) => (
            <PersonRow
              key={person.id}
              person={person}
              isHighlighted={person.id === selectedId}
              trailing={person.id === selectedId && <Icon name="checkmark" color="primary" />}
              onPress={() => {
                onClose();
                onSelect(person);
              }}
            />
          ))}
        </ListCard>
      )}
      <Button
        variant="secondary"
        icon="person-add-outline"
        label={t('people.add')}
        onPress={() => {
          onClose();
          addPerson();
        }}
      />
      {children}
    </Sheet>
  );
}
