import { TabHeader } from '@/components/navigation/Headers';
import { MissingPersonState } from '@/components/people/MissingPersonState';
import { PersonSwitcher } from '@/components/people/PersonSwitcher';
import { useSelectedPerson } from '@/components/people/use-selected-person';
import { Icon, IconTile } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Caption } from '@/components/ui/Text';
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
    <PersonSwitcher person={person} returnsToCaller className="flex-row items-center gap-1">
      <Caption numberOfLines={1} className="shrink">
        {t('palm.home.forPerson', { name: person.name })}
      </Caption>
      <Icon name="chevron-down" size={14} color="mutedForeground" />
    </PersonSwitcher>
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
