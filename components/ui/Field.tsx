import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { mergeClasses } from '@/lib/theme/class-names';
import { Icon, type IconName } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above and its error, or else its hint, below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View className="gap-1">
      <Caption weight="semibold">{label}</Caption>
      {children}
      {error ? (
        <Caption role="alert" color="danger">
          {error}
        </Caption>
      ) : (
        hint !== undefined && <Caption>{hint}</Caption>
      )}
    </View>
  );
}

export function getFieldBoxClassName(error: string | undefined): string {
  return mergeClasses(
    'min-h-[52px] flex-row items-center gap-2 rounded-[14px] border bg-card px-3.5',
    error ? 'border-danger' : 'border-inputBorder',
  );
}

interface PickerFieldProps extends FieldProps {
  value: string | null;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet or a system dialog. */
export function PickerField({ value, placeholder, icon, onPress, ...field }: PickerFieldProps) {
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${value ?? placeholder}`}
        onPress={onPress}
        className={getFieldBoxClassName(field.error)}
      >
        <Icon name={icon} color="mutedForeground" />
        <Text color={value === null ? 'mutedForeground' : 'foreground'} className="flex-1 py-2">
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={18} color="mutedForeground" />
      </Touchable>
    </Field>
  );
}
