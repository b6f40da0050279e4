import { Switch, View } from 'react-native';
import { useTheme } from '@/lib/theme/theme';
import { COLORS } from '@/lib/theme/tokens';
import { Icon } from './Icon';
import { ListRow } from './List';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function ToggleSwitch({ label, value, onChange, disabled }: ToggleProps) {
  const { colors } = useTheme();
  return (
    <Switch
      // The native Switch ignores aria-label.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      thumbColor={COLORS.light.card}
      trackColor={{ false: colors.inputBorder, true: colors.primary }}
    />
  );
}

export function SwitchRow(props: ToggleProps) {
  return (
    <ListRow
      title={<Text weight="medium">{props.label}</Text>}
      subtitle={props.description}
      trailing={<ToggleSwitch {...props} />}
    />
  );
}

const CHECK_ICONS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const;

export function CheckRow({
  label,
  description,
  value,
  onChange,
  disabled,
  role = 'checkbox',
}: ToggleProps & { role?: keyof typeof CHECK_ICONS }) {
  return (
    <Touchable
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3 py-2.5"
    >
      <Icon
        name={CHECK_ICONS[role][value ? 'on' : 'off']}
        size={26}
        color={value ? 'primary' : 'mutedForeground'}
      />
      <View className="flex-1">
        <Text weight="medium">{label}</Text>
        {description !== undefined && <Caption>{description}</Caption>}
      </View>
    </Touchable>
  );
}
