import { ActivityIndicator } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';
import { useTheme } from '@/lib/theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'border border-border bg-card', color: 'primary' },
  inverse: { className: 'bg-foreground', color: 'background' },
  plain: { className: 'min-h-11 px-2', color: 'primary' },
  danger: { className: 'bg-danger/10', color: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isBusy = false,
  className,
}: ButtonProps) {
  const { colors } = useTheme();
  const { color, className: variantClassName } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      className={mergeClasses(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-card px-5 py-2',
        variantClassName,
        disabled && 'opacity-50',
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
