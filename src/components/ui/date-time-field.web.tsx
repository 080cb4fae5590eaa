import { format, parseISO } from 'date-fns';
import type { DateTimeFieldProps } from '@/components/ui/date-time-field.types';
import { Field } from '@/components/ui/field';
import { cn } from '@/lib/cn';
import { useTheme } from '@/theme/theme-provider';

const DATE = { label: 'Date', type: 'date', pattern: 'yyyy-MM-dd' };
const DATE_AND_TIME = {
  label: 'Date and time',
  type: 'datetime-local',
  pattern: "yyyy-MM-dd'T'HH:mm"
};

export function DateTimeField({
  value,
  onChange,
  latest,
  dateOnly,
  error
}: DateTimeFieldProps) {
  const { scheme } = useTheme();
  const { label, type, pattern } = dateOnly ? DATE : DATE_AND_TIME;
  const asText = (time: number) =>
    Number.isNaN(time) ? '' : format(time, pattern);
  return (
    <Field label={label} error={error}>
      <input
        type={type}
        aria-label={label}
        aria-invalid={Boolean(error)}
        defaultValue={asText(value)}
        max={asText(latest)}
        onChange={event => onChange(parseISO(event.target.value).getTime())}
        style={{ colorScheme: scheme }}
        className={cn(
          'min-h-12 w-full rounded-md border bg-card px-3 font-normal text-[16px] text-foreground outline-none',
          error ? 'border-danger' : 'border-border focus:border-primary'
        )}
      />
    </Field>
  );
}
