import { View } from 'react-native';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Term } from '@/components/ui/Term';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useI18n } from '@/lib/i18n/use-i18n';
import { listNameSyllables } from '@/lib/jyotish/moon-attributes';
import { mergeClasses } from '@/lib/theme/class-names';

export interface StarSelection {
  nakshatraIndex: number;
  /** The pada whose names are listed; null for all four. */
  pada: number | null;
  /** The pada of birth, when the nakshatra was found from birth details. */
  birthPada: number | null;
}

interface SyllableTileProps {
  label: string;
  title: string;
  caption: string;
  isSelected: boolean;
  onPress: () => void;
}

function SyllableTile({ label, title, caption, isSelected, onPress }: SyllableTileProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'flex-1 items-center rounded-xl py-1.5',
        isSelected ? 'bg-primary' : 'bg-foreground/10',
      )}
    >
      <Text
        size="title"
        weight="bold"
        color={isSelected ? 'onPrimary' : 'foreground'}
        maxFontSizeMultiplier={1.1}
      >
        {title}
      </Text>
      <Caption color={isSelected ? 'onPrimary' : 'mutedForeground'} maxFontSizeMultiplier={1.1}>
        {caption}
      </Caption>
    </Touchable>
  );
}

interface SyllableCardProps {
  star: StarSelection;
  onSelectPada: (pada: number | null) => void;
  onPressNakshatra: () => void;
}

export function SyllableCard({ star, onSelectPada, onPressNakshatra }: SyllableCardProps) {
  const { t, language, formatNakshatra } = useI18n();
  const nakshatra = formatNakshatra(star.nakshatraIndex);
  return (
    <HeroCard className="gap-1">
      <Term
        term={star.birthPada === null ? 'nakshatra' : 'pada'}
        label={
          star.birthPada === null
            ? t('tools.names.nakshatra')
            : t('tools.names.birthPada', { pada: star.birthPada })
        }
        className="self-start"
      />
      <Touchable
        aria-label={t('tools.names.changeNakshatra', { nakshatra })}
        onPress={onPressNakshatra}
        className="min-h-11 flex-row items-center gap-2"
      >
        <Text size="display" weight="serif" maxFontSizeMultiplier={1.3} className="shrink">
          {nakshatra}
        </Text>
        <Icon name="chevron-down" color="primary" />
      </Touchable>
      <View
        role="radiogroup"
        aria-label={t('glossary.pada.name')}
        className="flex-row gap-1.5 pt-1"
      >
        {listNameSyllables(star.nakshatraIndex).map(({ devanagari, latin }, index) => (
          <SyllableTile
            key={devanagari}
            label={t('tools.names.padaLabel', { pada: index + 1, syllable: devanagari })}
            title={devanagari}
            caption={
              language === 'hi'
                ? `${t('glossary.pada.name')} ${index + 1}`
                : `${index + 1} ${latin}`
            }
            isSelected={star.pada === index + 1}
            onPress={() => onSelectPada(index + 1)}
          />
        ))}
        <SyllableTile
          label={t('tools.names.allPadasLabel')}
          title="1–4"
          caption={t('tools.names.allPadas')}
          isSelected={star.pada === null}
          onPress={() => onSelectPada(null)}
        />
      </View>
    </HeroCard>
  );
}
