import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  size?: 'body' | 'caption';
  /** Leave undefined for a chip that is an action and not a choice. */
  isSelected?: boolean;
}

export function Chip({ label, icon, leading, size, isSelected, className, ...props }: ChipProps) {
  const color = isSelected ? 'onPrimary' : 'foreground';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      className={mergeClasses(
        'min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-[22px] border px-4 py-1',
        isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
        className,
      )}
      {...props}
    >
      {leading}
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text size={size} weight="medium" color={color} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
