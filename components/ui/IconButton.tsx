import { ActivityIndicator } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';
import { useTheme } from '@/lib/theme/theme';
import type { ColorName } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isPlain?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'foreground',
  isPlain,
  isBusy,
  disabled,
  className,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-full',
        !isPlain && 'border border-border bg-card',
        disabled && 'opacity-50',
        className,
      )}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}
