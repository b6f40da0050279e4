import { Linking, View } from 'react-native';
import { Caption } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useI18n } from '@/lib/i18n/use-i18n';

const HELPLINE_URL = 'tel:14416';

export function callHelpline() {
  void Linking.openURL(HELPLINE_URL);
}

/** With no quota left no question is sent, so the server cannot detect a sign of self-harm. */
export function HelplineNote() {
  const { t } = useI18n();
  return (
    <View className="flex-row items-center gap-3 px-3">
      <Caption className="flex-1">{t('ask.helplineNote')}</Caption>
      <Touchable onPress={callHelpline} className="min-h-11 max-w-[45%] justify-center">
        <Caption weight="bold" color="primary" className="underline">
          {t('ask.selfHarm.call')}
        </Caption>
      </Touchable>
    </View>
  );
}
