import { TextInput, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { createRange } from '@/lib/collections';
import { useI18n } from '@/lib/i18n/use-i18n';
import { mergeClasses } from '@/lib/theme/class-names';
import { CODE_LENGTH, getEditedCode } from './auth-input';

interface CodeInputProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One box a digit, under a single transparent input that takes typing, paste and autofill. */
export function CodeInput({ code, error, onChange }: CodeInputProps) {
  const { t } = useI18n();
  return (
    <Field label={t('auth.code.label')} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {createRange(CODE_LENGTH).map((index) => (
            <View
              key={index}
              className={mergeClasses(
                'h-14 flex-1 items-center justify-center rounded-[14px] border border-inputBorder bg-card',
                index === code.length && 'border-2 border-primary',
                error && 'border-danger',
              )}
            >
              <Text size="title" weight="semibold">
                {code.charAt(index)}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('auth.code.label')}
          value={code}
          onChangeText={(text) => onChange(getEditedCode(code, text))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          // iOS ignores touches on a view with an opacity below 0.01.
          className="absolute inset-0 text-transparent opacity-[0.02] outline-none"
        />
      </View>
    </Field>
  );
}
