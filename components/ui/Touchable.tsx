import { Pressable, type PressableProps } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';

/** The base of every control: a button role and a visible pressed state. */
export function Touchable({ className, ...props }: PressableProps) {
  return (
    <Pressable role="button" className={mergeClasses('active:opacity-60', className)} {...props} />
  );
}
