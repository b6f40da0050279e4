import { View } from 'react-native';
import { Caption, Heading } from '@/components/ui/Text';

interface HeroHeadingProps {
  eyebrow: string;
  title: string;
  detail?: string;
}

/** The answer that a section leads with. */
export function HeroHeading({ eyebrow, title, detail }: HeroHeadingProps) {
  return (
    <View className="shrink gap-0.5">
      <Caption>{eyebrow}</Caption>
      <Heading>{title}</Heading>
      {detail !== undefined && <Caption>{detail}</Caption>}
    </View>
  );
}
