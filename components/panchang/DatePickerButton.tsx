import { useState, type ReactNode } from 'react';
import { Touchable } from '@/components/ui/Touchable';
import { useI18n } from '@/lib/i18n/use-i18n';
import { FIRST_PANCHANG_DATE, isPanchangDate, LAST_PANCHANG_DATE } from '@/lib/panchang/solar-day';
import { useServices } from '@/lib/services/services';

interface DatePickerButtonProps {
  label: string;
  date: string;
  minimumDate?: string;
  onChange: (date: string) => void;
  className?: string;
  children: ReactNode;
}

/** Opens the system date picker, limited to the Panchang's range, when its children are tapped. */
export function DatePickerButton({
  label,
  date,
  minimumDate = FIRST_PANCHANG_DATE,
  onChange,
  className,
  children,
}: DatePickerButtonProps) {
  const { formatDate } = useI18n();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(pickedDate: string) {
    setIsOpen(false);
    if (isPanchangDate(pickedDate)) onChange(pickedDate);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${formatDate(date, 'long')}`}
        onPress={() => setIsOpen(true)}
        className={className}
      >
        {children}
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={date}
          minimumDate={minimumDate}
          maximumDate={LAST_PANCHANG_DATE}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
