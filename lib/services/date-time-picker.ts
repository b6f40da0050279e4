/** A picker is open while it is mounted. Values are `YYYY-MM-DD` for dates, `HH:mm` for times. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  /** Android's calendar opens on its list of years. */
  startsOnYear?: boolean;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
