import { format } from 'date-fns';
import type { DateTimeFieldProps } from '@/components/ui/date-time-field.types';
import { Field } from '@/components/ui/field';
import { cn } from '@/lib/cn';
import { useTheme } from '@/theme/theme-provider';

const LABEL = 'Date and time';
const asText = (time: number) =>
  Number.isNaN(time) ? '' : format(time, "yyyy-MM-dd'T'HH:mm");

export function DateTimeField({
  value,
  onChange,
  latest,
  error
}: DateTimeFieldProps) {
  const { scheme } = useTheme();
  return (
    <Field label={LABEL} error={error}>
      <input
        type="datetime-local"
        aria-label={LABEL}
        aria-invalid={Boolean(error)}
        defaultValue={asText(value)}
        max={asText(latest)}
        onChange={event => onChange(new Date(event.target.value).getTime())}
        style={{ colorScheme: scheme }}
        className={cn(
          'min-h-12 w-full rounded-md border bg-card px-3 font-normal text-[16px] text-foreground outline-none',
          error ? 'border-danger' : 'border-border focus:border-primary'
        )}
      />
    </Field>
  );
}
