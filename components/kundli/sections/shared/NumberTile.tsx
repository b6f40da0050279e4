import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function NumberTile({ value }: { value: number }) {
  return (
    <View className="h-[38px] w-[38px] items-center justify-center rounded-[11px] bg-primary/10">
      <Text weight="bold" color="primary" allowFontScaling={false}>
        {value}
      </Text>
    </View>
  );
}
