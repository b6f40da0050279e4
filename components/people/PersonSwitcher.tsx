import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Touchable } from '@/components/ui/Touchable';
import { usePeople, type Person } from '@/lib/api/people';
import { useI18n } from '@/lib/i18n/use-i18n';
import { selectPerson } from '@/lib/stores/selected-person';
import { openPersonEditor } from './open-person-editor';
import { PersonPickerSheet } from './PersonPickerSheet';

interface PersonSwitcherProps {
  person: Person;
  returnsToCaller?: boolean;
  className?: string;
  children: ReactNode;
}

/** Makes its children open the sheet that changes the selected person. */
export function PersonSwitcher({
  person,
  returnsToCaller,
  className,
  children,
}: PersonSwitcherProps) {
  const { t } = useI18n();
  const { data: people = [] } = usePeople();
  const [isOpen, setIsOpen] = useState(false);

  function editPerson() {
    setIsOpen(false);
    openPersonEditor(person);
  }

  return (
    <>
      <Touchable
        accessibilityHint={t('people.switchHint')}
        hitSlop={8}
        onPress={() => setIsOpen(true)}
        className={className}
      >
        {children}
      </Touchable>
      {isOpen && (
        <PersonPickerSheet
          title={t('people.switchTitle')}
          people={people}
          returnsToCaller={returnsToCaller}
          selectedId={person.id}
          onSelect={({ id }) => selectPerson(id)}
          onClose={() => setIsOpen(false)}
        >
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('people.editDetails')}
            onPress={editPerson}
          />
        </PersonPickerSheet>
      )}
    </>
  );
}
