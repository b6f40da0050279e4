import { View } from 'react-native';
import { TabHeader } from '@/components/navigation/Headers';
import { PersonSubtitle } from '@/components/people/PersonSubtitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Caption } from '@/components/ui/Text';
import type { Person } from '@/lib/api/people';
import type { QuestionMode } from '@/lib/api/questions';
import { useIsKeyboardVisible } from '@/lib/hooks/use-is-keyboard-visible';
import { useI18n } from '@/lib/i18n/use-i18n';
import { getFirstName } from '@/lib/people/person';
import type { Quota } from './use-conversation';

const MODES = ['chat', 'prashna'] as const;

interface AskHeaderProps {
  person: Person;
  quota: Quota | null;
  mode: QuestionMode;
  onChangeMode: (mode: QuestionMode) => void;
}

export function AskHeader({ person, quota, mode, onChangeMode }: AskHeaderProps) {
  const { t } = useI18n();
  const isKeyboardVisible = useIsKeyboardVisible();
  const subtitle = (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <PersonSubtitle person={person} label={t('ask.about', { name: getFirstName(person) })} />
      {quota && (
        <Caption color={quota.remaining === 0 ? 'accent' : 'mutedForeground'}>
          {t('ask.quota', { ...quota })}
        </Caption>
      )}
    </View>
  );
  return (
    <>
      <TabHeader title={t('navigation.tabs.ask')} subtitle={subtitle} />
      {!isKeyboardVisible && (
        <SegmentedControl
          label={t('ask.modeLabel')}
          options={MODES.map((value) => ({ value, label: t(`ask.modes.${value}`) }))}
          value={mode}
          onChange={onChangeMode}
        />
      )}
    </>
  );
}
