/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  /** The IANA timezone in which `value` is shown and the choice is read. */
  timezone: string;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}
