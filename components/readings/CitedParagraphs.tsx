import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { CitedParagraph } from '@/lib/api/readings';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { SourceOwners } from './source-links';
import { SourceChips } from './SourceChips';

interface CitedParagraphsProps extends SourceOwners {
  paragraphs: readonly CitedParagraph[];
}

export function CitedParagraphs({ paragraphs, ...owners }: CitedParagraphsProps) {
  const { language } = useI18n();
  return (
    <View className="gap-5">
      {paragraphs.map(({ text, sources }, index) => (
        <View key={index} className="gap-2">
          <Text>{text[language]}</Text>
          <SourceChips sources={sources} {...owners} />
        </View>
      ))}
    </View>
  );
}
