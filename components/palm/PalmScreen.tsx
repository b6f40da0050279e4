import { TabHeader } from '@/components/navigation/Headers';
import { MissingPersonState } from '@/components/people/MissingPersonState';
import { PersonSubtitle } from '@/components/people/PersonSubtitle';
import { useSelectedPerson } from '@/components/people/use-selected-person';
import { IconTile } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useI18n } from '@/lib/i18n/use-i18n';
import { PastScans } from './PastScans';
import { ScanInvitation } from './ScanInvitation';

const TIPS = [
  { key: 'hand', icon: 'hand-left-outline', color: 'primary' },
  { key: 'light', icon: 'sunny-outline', color: 'accent' },
  { key: 'privacy', icon: 'shield-checkmark-outline', color: 'success' },
] as const;

export function PalmScreen() {
  const { t } = useI18n();
  const person = useSelectedPerson();
  const title = t('navigation.tabs.palm');
  if (!person) {
    return (
      <Screen header={<TabHeader title={title} />}>
        <MissingPersonState />
      </Screen>
    );
  }

  const personSwitcher = (
    <PersonSubtitle person={person} label={t('palm.home.forPerson', { name: person.name })} />
  );
  return (
    <Screen header={<TabHeader title={title} subtitle={personSwitcher} />}>
      <ScanInvitation person={person} />
      <PastScans selectedPerson={person} />
      <SectionHeading title={t('palm.home.tipsTitle')} />
      <ListCard>
        {TIPS.map(({ key, icon, color }) => (
          <ListRow
            key={key}
            leading={<IconTile name={icon} color={color} />}
            title={t(`palm.home.tips.${key}.title`)}
            subtitle={t(`palm.home.tips.${key}.message`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
