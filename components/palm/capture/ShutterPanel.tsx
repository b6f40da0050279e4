import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Caption, Text } from '@/components/ui/Text';
import { ToggleSwitch } from '@/components/ui/Toggles';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useI18n } from '@/lib/i18n/use-i18n';
import { mergeClasses } from '@/lib/theme/class-names';
import { useTheme } from '@/lib/theme/theme';
import { SCREEN_PADDING } from '@/lib/theme/tokens';

interface ShutterPanelProps {
  advice: string;
  isEnabled: boolean;
  isBusy: boolean;
  photoKept: boolean;
  onPhotoKeptChange: (photoKept: boolean) => void;
  onShutterPress: () => void;
}

export function ShutterPanel({
  advice,
  isEnabled,
  isBusy,
  photoKept,
  onPhotoKeptChange,
  onShutterPress,
}: ShutterPanelProps) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(advice);
  return (
    <View
      className="gap-3 rounded-t-3xl bg-background px-4 pt-4"
      style={{ paddingBottom: insets.bottom + SCREEN_PADDING }}
    >
      <View>
        {/* One line, because a change of height would move the guide while the user aims. */}
        <Text
          weight="semibold"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
          className="text-center"
        >
          {advice}
        </Text>
        <Caption className="text-center">
          {t(photoKept ? 'palm.capture.photoKept' : 'palm.capture.photoDeleted')}
        </Caption>
      </View>
      <View className="flex-row items-center">
        <View className="flex-1" />
        <Touchable
          aria-label={t('palm.capture.shutter')}
          aria-busy={isBusy}
          disabled={!isEnabled || isBusy}
          onPress={onShutterPress}
          className={mergeClasses(
            'h-[76px] w-[76px] rounded-full border-4 border-foreground p-1',
            !isEnabled && 'opacity-30',
          )}
        >
          <View className="flex-1 items-center justify-center rounded-full bg-foreground">
            {isBusy && <ActivityIndicator aria-hidden color={colors.background} />}
          </View>
        </Touchable>
        <View className="flex-1 items-center gap-1">
          <ToggleSwitch
            label={t('palm.capture.keepPhoto')}
            value={photoKept}
            onChange={onPhotoKeptChange}
          />
          <Caption aria-hidden className="text-center">
            {t('palm.capture.keepPhoto')}
          </Caption>
        </View>
      </View>
    </View>
  );
}
