import { View, type ViewProps } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={mergeClasses('gap-2 rounded-card border border-border bg-card p-4', className)}
      {...props}
    />
  );
}
