import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { DateTimePickerProps } from '@/lib/services/date-time-picker';
import { useServices } from '@/lib/services/services';
import { PickerField, type FieldProps } from './Field';

interface DateTimeFieldProps
  extends
    FieldProps,
    Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate' | 'startsOnYear'> {
  value: string | null;
  /** Where the picker starts while `value` is null. */
  initialValue: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  label,
  hint,
  error,
  value,
  initialValue,
  onChange,
  ...pickerProps
}: DateTimeFieldProps) {
  const { t, formatDate, formatTime } = useI18n();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = pickerProps.mode === 'date';

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(pickedValue: string) {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        placeholder={t(isDate ? 'common.chooseDate' : 'common.chooseTime')}
        value={value && (isDate ? formatDate(value, 'long') : formatTime(value))}
        onPress={openPicker}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          value={value ?? initialValue}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
