import { useState } from 'react';
import { View } from 'react-native';
import { StackHeader } from '@/components/navigation/Headers';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { Divider } from '@/components/ui/List';
import { Meter } from '@/components/ui/Meter';
import { Screen } from '@/components/ui/Screen';
import { Caption, Heading } from '@/components/ui/Text';
import { useEntitlement } from '@/lib/api/entitlement';
import { useDeletePerson, usePeople, type Person } from '@/lib/api/people';
import { describeMoon } from '@/lib/i18n/descriptions/birth-chart';
import { useI18n } from '@/lib/i18n/use-i18n';
import { MissingPersonState } from './MissingPersonState';
import { openKundli } from './open-kundli';
import { openPersonEditor } from './open-person-editor';
import { PersonRow } from './PersonRow';
import { useAddPerson } from './use-add-person';
import { useBirthChart } from './use-birth-chart';

function DeletePersonSheet({ person, onClose }: { person: Person; onClose: () => void }) {
  const { t } = useI18n();
  const deletePerson = useDeletePerson();
  return (
    <ConfirmSheet
      title={t('people.list.deleteTitle', { name: person.name })}
      message={t('people.list.deleteMessage')}
      confirmLabel={t('people.list.deleteConfirm')}
      isBusy={deletePerson.isPending}
      error={deletePerson.error}
      onConfirm={() => deletePerson.mutate(person.id)}
      onClose={onClose}
    />
  );
}

function PersonCard({ person }: { person: Person }) {
  const formatter = useI18n();
  const { t } = formatter;
  const moon = describeMoon(formatter, useBirthChart(person));
  const [isDeleting, setIsDeleting] = useState(false);
  const { name } = person;
  return (
    <Card className="gap-0 py-0">
      <PersonRow person={person} isHighlighted={person.isSelf} onPress={() => openKundli(person)} />
      <Divider />
      <View className="-mr-2 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap gap-1.5 py-2">
          {person.isSelf && <Badge label={t('people.list.self')} color="primary" />}
          <Badge label={moon.sign} color="moon" icon="moon-outline" />
        </View>
        <IconButton
          isPlain
          icon="create-outline"
          color="mutedForeground"
          label={t('people.list.edit', { name })}
          onPress={() => openPersonEditor(person)}
        />
        {!person.isSelf && (
          <IconButton
            isPlain
            icon="trash-outline"
            color="mutedForeground"
            label={t('people.list.delete', { name })}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </View>
      {isDeleting && <DeletePersonSheet person={person} onClose={() => setIsDeleting(false)} />}
    </Card>
  );
}

export function PeopleScreen() {
  const { t } = useI18n();
  const { data: people = [] } = usePeople();
  const { data: entitlement } = useEntitlement();
  const addPerson = useAddPerson({ returnsToCaller: true });
  const hasPeople = people.length > 0;
  return (
    <Screen
      header={<StackHeader title={t('navigation.menu.people.title')} />}
      footer={
        hasPeople && (
          <Button icon="person-add-outline" label={t('people.add')} onPress={addPerson} />
        )
      }
    >
      {!hasPeople && <MissingPersonState />}
      {hasPeople && entitlement && (
        <HeroCard>
          <View>
            <Heading>
              {t('people.list.count', { used: people.length, limit: entitlement.limits.people })}
            </Heading>
            <Caption>
              {t('people.list.plan', { name: t(`billing.names.${entitlement.plan}`) })}
            </Caption>
          </View>
          <Meter fraction={people.length / entitlement.limits.people} />
        </HeroCard>
      )}
      {people.map((person) => (
        <PersonCard key={person.id} person={person} />
      ))}
    </Screen>
  );
}
