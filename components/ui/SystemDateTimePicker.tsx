import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { DateTimePickerProps } from '@/lib/services/date-time-picker';
import { useTheme } from '@/lib/theme/theme';
import { Button } from './Button';
import { Sheet } from './Sheet';

/**
 * Times are edited on a date without a clock change, so that every minute can be chosen. It is
 * recent, so that Hermes and the native picker agree on its UTC offset.
 */
const TIME_REFERENCE_DATE = '2026-01-14';

function toNativeOptions({ mode, value, minimumDate, maximumDate }: DateTimePickerProps) {
  return {
    mode,
    value: parseISO(mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`),
    minimumDate: minimumDate ? parseISO(`${minimumDate}T00:00`) : undefined,
    maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined,
  };
}

function formatNativeValue(mode: DateTimePickerProps['mode'], date: Date): string {
  return format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

function AndroidPicker(props: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toNativeOptions(props),
      startOnYearSelection: props.startsOnYear,
      onValueChange: (_event, date) => props.onConfirm(formatNativeValue(props.mode, date)),
      onDismiss: props.onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker(props: DateTimePickerProps) {
  const { t, language } = useI18n();
  const { scheme } = useTheme();
  const [value, setValue] = useState(props.value);
  return (
    <Sheet title={props.title} onClose={props.onCancel} hasFixedContent>
      <NativePicker
        {...toNativeOptions({ ...props, value })}
        display="spinner"
        locale={`${language}-IN`}
        themeVariant={scheme}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => setValue(formatNativeValue(props.mode, date))}
      />
      <Button label={t('common.done')} onPress={() => props.onConfirm(value)} />
    </Sheet>
  );
}

export const SystemDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
