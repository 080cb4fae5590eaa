export interface DateTimeFieldProps {
  /** NaN while a browser's field is half typed. */
  value: number;
  onChange: (time: number) => void;
  /** The last day that can be picked. */
  latest: number;
  /** Asks for no time of day. */
  dateOnly?: boolean;
  error?: string | false;
}
