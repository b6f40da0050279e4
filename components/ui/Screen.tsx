import { createContext, use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '@/lib/hooks/use-is-keyboard-visible';
import { SCREEN_PADDING } from '@/lib/theme/tokens';

/** The height that the floating tab bar covers above the safe area; 0 outside the tabs. */
export const TabBarHeightContext = createContext(0);

/** Returns the padding that keeps content clear of the tab bar and the home indicator. */
export function useBottomPadding(): number {
  const coveredHeight = use(TabBarHeightContext) + useSafeAreaInsets().bottom;
  return (useIsKeyboardVisible() ? 0 : coveredHeight) + SCREEN_PADDING;
}

interface ScreenProps {
  /** Stays at the top while the content scrolls. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard and the tab bar. */
  footer?: ReactNode;
  /** False when the content scrolls itself; its list then applies `useBottomPadding`. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollViewRef,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
        {header && <View className="gap-3 px-4 pb-3 pt-2">{header}</View>}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            className="flex-1"
            contentContainerStyle={{
              flexGrow: 1,
              gap: 12,
              paddingHorizontal: SCREEN_PADDING,
              paddingBottom: footer ? SCREEN_PADDING : bottomPadding,
            }}
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && (
          <View className="gap-2 px-4 pt-2" style={{ paddingBottom: bottomPadding }}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
