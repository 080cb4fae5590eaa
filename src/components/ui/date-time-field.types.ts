export const MODE_LABELS = {
  date: 'Date',
  time: 'Time',
  datetime: 'Date and time'
};

export interface DateTimeFieldProps {
  /** NaN while a browser's field is half typed. */
  value: number;
  onChange: (time: number) => void;
  /** The last day that can be picked. */
  latest?: number;
  mode?: keyof typeof MODE_LABELS;
  error?: string | false;
}
