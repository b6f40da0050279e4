import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function QuestionBubble({ text }: { text: string }) {
  return (
    <View className="max-w-[85%] self-end rounded-[20px] rounded-br bg-primary px-4 py-2.5">
      <Text color="onPrimary">{text}</Text>
    </View>
  );
}

export function ReplyBubble({ headline, children }: { headline: string; children: ReactNode }) {
  return (
    <Card className="mr-3 gap-3 rounded-bl">
      <Text role="heading" weight="bold">
        {headline}
      </Text>
      {children}
    </Card>
  );
}
