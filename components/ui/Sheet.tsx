import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '@/lib/i18n/use-i18n';
import { registerOpenSheet } from '@/lib/stores/open-sheets';
import { useTheme } from '@/lib/theme/theme';
import { SCREEN_PADDING } from '@/lib/theme/tokens';
import { IconButton } from './IconButton';
import { Caption, Heading } from './Text';
import { ThemeScope } from './ThemeScope';

const FULL_HEIGHT_SNAP_POINTS = ['94%'];

// The library's own background and handle announce themselves as sliders, in English.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View className="pointer-events-none rounded-t-3xl border-t" style={style} />;
}

function SheetHandle() {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-inputBorder/50" />;
}

interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose: () => void;
  /** Called when the sheet has finished sliding in. */
  onOpen?: () => void;
  /** For a sheet with a text field, which then stays above the keyboard. */
  isFullHeight?: boolean;
  /** For content with its own vertical drag, such as a picker wheel. */
  hasFixedContent?: boolean;
  /** The largest share of the window's height that the sheet covers; the rest scrolls. */
  maxHeightFraction?: number;
  backdropOpacity?: number;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({
  title,
  subtitle,
  leading,
  onClose,
  onOpen,
  isFullHeight = false,
  hasFixedContent = false,
  maxHeightFraction = 0.88,
  backdropOpacity = 0.45,
  children,
}: SheetProps) {
  const { t } = useI18n();
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    isMountedRef.current = true;
    // An open keyboard would cover the sheet.
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  useEffect(() => registerOpenSheet(), []);

  // An unmounted sheet still animates out, and its late dismissal must not close its successor.
  function handleDismiss() {
    if (isMountedRef.current) onClose();
  }

  function renderBackdrop(props: BottomSheetBackdropProps) {
    return (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={backdropOpacity}
      />
    );
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      enableDynamicSizing={!isFullHeight}
      enableContentPanningGesture={!hasFixedContent}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      maxDynamicContentSize={height * maxHeightFraction}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={{ backgroundColor: colors.background, borderColor: colors.border }}
      handleComponent={SheetHandle}
      onChange={(index) => index === 0 && onOpen?.()}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <ThemeScope
          name={scheme}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3"
          style={{
            paddingHorizontal: SCREEN_PADDING,
            paddingBottom: insets.bottom + SCREEN_PADDING,
          }}
        >
          <View className="flex-row items-center gap-3">
            {leading}
            <View className="flex-1">
              <Heading>{title}</Heading>
              {subtitle !== undefined && <Caption>{subtitle}</Caption>}
            </View>
            <IconButton
              icon="close"
              label={t('common.close')}
              color="mutedForeground"
              isPlain
              onPress={onClose}
              className="-mr-2"
            />
          </View>
          {children}
        </ThemeScope>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
