import { TextInput, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Caption, MAX_FONT_SCALE } from '@/components/ui/Text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useTheme } from '@/lib/theme/theme';
import { FONT_FAMILIES, FONT_SIZES } from '@/lib/theme/tokens';

const MAX_LENGTH = 500;
const MIN_LENGTH_FOR_COUNTER = 400;

interface ComposerProps {
  text: string;
  placeholder: string;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** Text past the limit is kept for editing, where `maxLength` would cut a pasted question. */
export function Composer({ text, placeholder, canSend, onChangeText, onSubmit }: ComposerProps) {
  const { t } = useI18n();
  const { colors, scheme } = useTheme();
  const { length } = text.trim();
  const isTooLong = length > MAX_LENGTH;
  const isSendable = canSend && length > 0 && !isTooLong;
  return (
    <>
      {length >= MIN_LENGTH_FOR_COUNTER && (
        <Caption
          role={isTooLong ? 'alert' : undefined}
          color={isTooLong ? 'danger' : 'mutedForeground'}
          className="px-4"
        >
          {t(isTooLong ? 'ask.composer.tooLong' : 'ask.composer.length', {
            length,
            limit: MAX_LENGTH,
          })}
        </Caption>
      )}
      <View className="flex-row items-end gap-2 rounded-[27px] border border-border bg-card py-1 pl-4 pr-1">
        <TextInput
          aria-label={t('ask.composer.label')}
          value={text}
          placeholder={placeholder}
          multiline
          numberOfLines={text === '' ? 1 : undefined}
          returnKeyType="send"
          submitBehavior="blurAndSubmit"
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.mutedForeground}
          cursorColor={colors.primary}
          onChangeText={onChangeText}
          onSubmitEditing={isSendable ? onSubmit : undefined}
          className="max-h-32 min-h-11 min-w-0 flex-1 pb-2 pt-3 outline-none"
          style={{
            color: colors.foreground,
            fontFamily: FONT_FAMILIES.regular,
            fontSize: FONT_SIZES.body,
          }}
        />
        <IconButton
          isPlain
          icon="arrow-up"
          label={t('ask.composer.send')}
          color="onPrimary"
          className="bg-primary"
          disabled={!isSendable}
          onPress={onSubmit}
        />
      </View>
    </>
  );
}
