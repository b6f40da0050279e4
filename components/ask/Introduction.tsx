import { useState } from 'react';
import { View } from 'react-native';
import { CityPickerSheet } from '@/components/places/CityPickerSheet';
import { Chip } from '@/components/ui/Chip';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconTile } from '@/components/ui/Icon';
import { Heading, Text } from '@/components/ui/Text';
import type { Person } from '@/lib/api/people';
import type { QuestionMode } from '@/lib/api/questions';
import { useNow } from '@/lib/hooks/use-now';
import { formatCityName } from '@/lib/i18n/city-labels';
import { useI18n } from '@/lib/i18n/use-i18n';
import { isAdult } from '@/lib/people/person';
import { setHomeCity, useHomeCity } from '@/lib/stores/home-city';
import { Suggestions } from './Suggestions';
import type { QuestionRequest } from './use-conversation';

/** Pairs of a catalogue key and its topic. */
const SUGGESTIONS = {
  adult: {
    chat: [
      ['period', 'currentPeriod'],
      ['jobChange', 'jobChange'],
      ['fields', 'career'],
      ['relationships', 'relationship'],
    ],
    prashna: [
      ['offer', 'jobChange'],
      ['move', 'property'],
      ['journey', 'travel'],
    ],
  },
  child: {
    chat: [
      ['strengths', 'personality'],
      ['studies', 'education'],
      ['period', 'currentPeriod'],
    ],
    prashna: [['exam', 'education']],
  },
} as const;

export function PrashnaCityChip() {
  const { t, language } = useI18n();
  const city = useHomeCity();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Chip
        icon="location-outline"
        label={t('ask.prashna.city', { city: formatCityName(city, language) })}
        className="self-start"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <CityPickerSheet
          canUseDeviceLocation
          title={t('ask.prashna.chooseCity')}
          onSelect={setHomeCity}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

interface IntroductionProps {
  person: Person;
  mode: QuestionMode;
  /** Absent while no question can be sent, which hides the suggestions. */
  onAsk?: (request: QuestionRequest) => void;
}

export function Introduction({ person, mode, onAsk }: IntroductionProps) {
  const { t } = useI18n();
  const now = useNow();
  const suggestions = SUGGESTIONS[isAdult(person, now) ? 'adult' : 'child'][mode];
  return (
    <>
      <HeroCard>
        <View className="flex-row items-center gap-3">
          <IconTile name={mode === 'chat' ? 'sparkles' : 'time-outline'} />
          <Heading className="flex-1">{t(`ask.intro.${mode}.title`)}</Heading>
        </View>
        <Text color="mutedForeground">{t(`ask.intro.${mode}.message`)}</Text>
      </HeroCard>
      {mode === 'prashna' && <PrashnaCityChip />}
      {onAsk && (
        <Suggestions
          title={t('ask.suggestionsTitle')}
          requests={suggestions.map(([key, topic]) => ({
            text: t(`ask.suggestions.${key}`),
            topic,
          }))}
          onAsk={onAsk}
        />
      )}
    </>
  );
}
