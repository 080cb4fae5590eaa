import { DateTimeField } from '@/components/ui/date-time-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { NumberField } from '@/components/ui/number-field';
import { weightText } from '@/engine/units';
import type { Bodyweight } from '@/features/progress/bodyweight/bodyweight.repository';
import { useBodyweightForm } from '@/features/progress/hooks/use-bodyweight';
import type { EntryProps } from '@/features/progress/hooks/use-entry';
import { calendarDay, dateOfDay, endOfDay } from '@/lib/calendar-day';

export function BodyweightSheet({
  entry,
  entries,
  ...sheet
}: EntryProps<Bodyweight> & { entries: readonly Bodyweight[] }) {
  const { form, unit, today } = useBodyweightForm(entry, sheet.onClose);
  const { values, errors } = form;
  const taken = entries.find(
    ({ id, day }) => day === values.day && id !== entry?.id
  );

  return (
    <FormSheet
      {...sheet}
      form={form}
      title={entry ? 'Edit bodyweight' : 'Add bodyweight'}
    >
      <NumberField
        label={`Bodyweight (${unit})`}
        value={values.value}
        error={form.submitCount > 0 && errors.value}
        hint={
          taken &&
          `This replaces that day’s ${weightText(taken.value, taken.unit)}.`
        }
        returnKeyType="done"
        onChangeText={form.handleChange('value')}
        onSubmitEditing={() => void form.submitForm()}
      />
      <DateTimeField
        mode="date"
        value={dateOfDay(values.day).getTime()}
        latest={endOfDay(today)}
        error={errors.day}
        onChange={time => void form.setFieldValue('day', calendarDay(time))}
      />
    </FormSheet>
  );
}
