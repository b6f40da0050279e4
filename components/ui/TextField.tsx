import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@/lib/theme/theme';
import { FONT_FAMILIES, FONT_SIZES } from '@/lib/theme/tokens';
import { Field, getFieldBoxClassName, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE } from './Text';

interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Use it on a screen, or at the top of a full-height sheet, where the keyboard cannot cover it. */
export function TextField({
  label,
  hint,
  error,
  icon,
  trailing,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const inputStyle = {
    color: colors.foreground,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: FONT_SIZES.body,
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <View className={getFieldBoxClassName(error)}>
        {icon && <Icon name={icon} color="mutedForeground" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.mutedForeground}
          cursorColor={colors.primary}
          className="min-h-[50px] min-w-0 flex-1 py-2 outline-none"
          style={[inputStyle, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
