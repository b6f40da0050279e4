import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Caption } from '@/components/ui/Text';
import type { QuestionRequest } from './use-conversation';

interface SuggestionsProps {
  title: string;
  requests: QuestionRequest[];
  onAsk: (request: QuestionRequest) => void;
}

export function Suggestions({ title, requests, onAsk }: SuggestionsProps) {
  if (requests.length === 0) return null;
  return (
    <View className="gap-2">
      <Caption>{title}</Caption>
      <View className="flex-row flex-wrap gap-2">
        {requests.map((request) => (
          <Chip key={request.text} label={request.text} onPress={() => onAsk(request)} />
        ))}
      </View>
    </View>
  );
}
