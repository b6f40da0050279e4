import { View } from 'react-native';
import { getFirstName } from '@/lib/people/person';
import { mergeClasses } from '@/lib/theme/class-names';
import { Text } from './Text';

/** The first letter or conjunct with its vowel marks: "किरण" gives "कि" and "प्रिया" gives "प्रि". */
const INITIAL_PATTERN = /\p{L}(?:\u094d\p{L})?[\u093c\u093e-\u094c]*/u;

export function Avatar({ name, isMuted = false }: { name: string; isMuted?: boolean }) {
  const initial = INITIAL_PATTERN.exec(getFirstName({ name }))?.[0].toUpperCase() ?? '·';
  return (
    <View
      aria-hidden
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-full',
        isMuted ? 'bg-foreground/10' : 'bg-primary',
      )}
    >
      <Text
        size="title"
        weight="serif"
        color={isMuted ? 'foreground' : 'onPrimary'}
        allowFontScaling={false}
      >
        {initial}
      </Text>
    </View>
  );
}
