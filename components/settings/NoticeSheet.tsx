import { View } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';

const NOTICE_PARTS = {
  privacy: [
    'privacy.stored',
    'privacy.phone',
    'privacy.photos',
    'privacy.sharing',
    'privacy.control',
  ],
  terms: ['terms.purpose', 'terms.limits', 'terms.adults', 'terms.payments'],
  credits: [
    'credits.places',
    'credits.planets',
    'credits.clocks',
    'credits.hands',
    'credits.type',
    'credits.text',
  ],
} as const;

export type NoticeName = keyof typeof NOTICE_PARTS;

export function NoticeSheet({ name, onClose }: { name: NoticeName; onClose: () => void }) {
  const { t } = useI18n();
  return (
    <Sheet title={t(`settings.notices.${name}.title`)} onClose={onClose}>
      {NOTICE_PARTS[name].map((part) => (
        <View key={part}>
          <Text role="heading" weight="semibold">
            {t(`settings.notices.${part}.heading`)}
          </Text>
          <Text color="mutedForeground">{t(`settings.notices.${part}.text`)}</Text>
        </View>
      ))}
    </Sheet>
  );
}
