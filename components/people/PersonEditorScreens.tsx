import { navigateBack, StackHeader } from '@/components/navigation/Headers';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { usePeople } from '@/lib/api/people';
import { useI18n } from '@/lib/i18n/use-i18n';
import { MissingPersonState } from './MissingPersonState';
import { openKundli } from './open-kundli';
import { PersonEditor } from './PersonEditor';
import { useAccountHolder } from './use-selected-person';

export function ProfileSetupScreen() {
  const { t } = useI18n();
  return (
    <PersonEditor
      title={t('people.editor.setupTitle')}
      subtitle={t('people.editor.setupSubtitle')}
      saveLabel={t('people.editor.save')}
      person={useAccountHolder()}
      isSelf
      onSaved={openKundli}
    />
  );
}

/** With `returnsToCaller`, saving goes back to the previous screen and not to the Kundli. */
export function AddPersonScreen({ returnsToCaller }: { returnsToCaller: boolean }) {
  const { t } = useI18n();
  const title = t('people.editor.addTitle');
  if (!useAccountHolder()) {
    return (
      <Screen header={<StackHeader title={title} />}>
        <MissingPersonState />
      </Screen>
    );
  }
  return (
    <PersonEditor
      title={title}
      saveLabel={t(returnsToCaller ? 'common.save' : 'people.editor.save')}
      isSelf={false}
      onSaved={returnsToCaller ? navigateBack : openKundli}
    />
  );
}

interface EditPersonScreenProps {
  personId: string;
  returnsToCaller: boolean;
}

export function EditPersonScreen({ personId, returnsToCaller }: EditPersonScreenProps) {
  const { t } = useI18n();
  const { data: people } = usePeople();
  const person = people?.find(({ id }) => id === personId);
  const title = t('people.editor.editTitle');
  if (!person) {
    return (
      <Screen header={<StackHeader title={title} />}>
        {people ? (
          <EmptyState
            icon="person-outline"
            title={t('people.editor.notFoundTitle')}
            message={t('people.editor.notFoundMessage')}
            action={{ label: t('common.back'), onPress: navigateBack }}
          />
        ) : (
          <MissingPersonState />
        )}
      </Screen>
    );
  }
  return (
    <PersonEditor
      title={title}
      saveLabel={t(returnsToCaller ? 'common.save' : 'people.editor.save')}
      person={person}
      isSelf={person.isSelf}
      onSaved={returnsToCaller ? navigateBack : openKundli}
    />
  );
}
