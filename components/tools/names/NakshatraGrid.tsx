import { View } from 'react-native';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsTextCramped } from '@/lib/hooks/use-scaled-width';
import { useI18n } from '@/lib/i18n/use-i18n';
import { listNameSyllables } from '@/lib/jyotish/moon-attributes';
import { NAKSHATRAS } from '@/lib/jyotish/zodiac';
import { mergeClasses } from '@/lib/theme/class-names';

interface NakshatraGridProps {
  selectedIndex?: number;
  onSelect: (nakshatraIndex: number) => void;
}

/** The 27 nakshatras with their syllables, in two columns where they fit. */
export function NakshatraGrid({ selectedIndex, onSelect }: NakshatraGridProps) {
  const { language, formatNakshatra } = useI18n();
  const isTextCramped = useIsTextCramped();
  const script = language === 'hi' ? 'devanagari' : 'latin';
  return (
    <View className="flex-row flex-wrap justify-between gap-y-2">
      {NAKSHATRAS.map((nakshatra, index) => (
        <Touchable
          key={nakshatra}
          onPress={() => onSelect(index)}
          className={mergeClasses(
            'rounded-card border px-3 py-2',
            isTextCramped ? 'w-full' : 'w-[48.8%]',
            index === selectedIndex ? 'border-primary bg-primary/10' : 'border-border bg-card',
          )}
        >
          <Text weight="semibold">{formatNakshatra(index)}</Text>
          <Caption>
            {listNameSyllables(index)
              .map((syllable) => syllable[script])
              .join(', ')}
          </Caption>
        </Touchable>
      ))}
    </View>
  );
}
