import { Linking, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Caption } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';

const HELPLINE_URL = 'tel:14416';

export function callHelpline() {
  void Linking.openURL(HELPLINE_URL);
}

/** With no quota left no question is sent, so the server cannot detect a sign of self-harm. */
export function HelplineNote() {
  const { t } = useI18n();
  return (
    <View className="flex-row items-center gap-2 rounded-card bg-muted py-1.5 pl-3 pr-1.5">
      <Caption maxFontSizeMultiplier={1.15} className="flex-1">
        {t('ask.helplineNote')}
      </Caption>
      <IconButton
        icon="call"
        color="primary"
        label={t('ask.selfHarm.call')}
        onPress={callHelpline}
      />
    </View>
  );
}
