export interface DateTimePickerProps {
  label: string;
  /** The part of `value` that is edited, in campus time. The other part is preserved. */
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
  /** The first day offered when `mode` is `date`. The caller still validates the result. */
  minimumDate?: Date;
}
