import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { DateTimePickerProps } from '@/lib/services/date-time-picker';

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { t } = useI18n();
  const [value, setValue] = useState(props.value);
  const isInRange = value >= (props.minimumDate ?? '0') && value <= (props.maximumDate ?? value);
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <input
        data-testid="date-time-input"
        aria-label={props.title}
        type={props.mode}
        value={value}
        min={props.minimumDate}
        max={props.maximumDate}
        onChange={(event) => setValue(event.target.value)}
        style={{ fontSize: 20, padding: 12, borderRadius: 12, border: '1px solid gray' }}
      />
      <Button
        label={t('common.done')}
        disabled={!isInRange}
        onPress={() => props.onConfirm(value)}
      />
    </Sheet>
  );
}
