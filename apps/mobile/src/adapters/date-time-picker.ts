export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  locale: string;
  accentColor: string;
  isDark: boolean;
  /** Receives `value` with the picked date or time of day replaced. */
  onChange: (value: Date) => void;
  /** Called when the picker has finished and should be unmounted. */
  onClose: () => void;
}
