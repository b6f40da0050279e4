import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

const ENTERING_ANIMATION = FadeIn.duration(180);

/** A screen's column of cards that fades in when mounted, unless the phone reduces motion. */
export function FadeInColumn({ children }: { children: ReactNode }) {
  return (
    <Animated.View entering={ENTERING_ANIMATION} style={{ flexGrow: 1, gap: 12 }}>
      {children}
    </Animated.View>
  );
}
