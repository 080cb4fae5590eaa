import { useFormik } from 'formik';

import { DateTimeField } from '@/components/ui/date-time-field';
import { NumberField } from '@/components/ui/number-field';
import { attempt, showSnackbar } from '@/components/ui/snackbar';
import { useStore } from '@/db/hooks/use-store';
import { formatWeight } from '@/engine/units';
import type { Bodyweight } from '@/features/progress/bodyweight/bodyweight.repository';
import { formatDay } from '@/features/progress/chart/series';
import { EntrySheet } from '@/features/progress/components/entry-sheet';
import type { EntryProps } from '@/features/progress/hooks/use-entry';
import { saveBodyweight } from '@/features/progress/entry.commands';
import { bodyweightSchema } from '@/features/progress/entry.schema';
import { useSettings } from '@/features/settings/hooks/use-settings';
import { calendarDay, dateOfDay } from '@/lib/calendar-day';
import { useToday } from '@/lib/use-now';

export function BodyweightSheet({
  entry,
  entries,
  ...sheet
}: EntryProps<Bodyweight> & { entries: readonly Bodyweight[] }) {
  const store = useStore();
  const today = useToday();
  const settings = useSettings();
  const { unit } = entry ?? settings;
  const schema = bodyweightSchema(today);
  const form = useFormik({
    initialValues: {
      value: String(entry?.value ?? ''),
      day: entry?.day ?? today
    },
    validationSchema: schema,
    async onSubmit(typed) {
      const { day, value } = schema.cast(typed);
      const save = () => saveBodyweight(store, { day, value, unit }, entry?.id);
      if (!(await attempt(save))) return;
      sheet.onClose();
      showSnackbar({
        message: `Saved ${formatWeight(value, unit)} for ${formatDay(day)}`
      });
    }
  });
  const { values, errors } = form;
  const taken = entries.find(
    ({ id, day }) => day === values.day && id !== entry?.id
  );

  return (
    <EntrySheet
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
          `This replaces that day’s ${formatWeight(taken.value, taken.unit)}.`
        }
        returnKeyType="done"
        onChangeText={form.handleChange('value')}
        onSubmitEditing={() => void form.submitForm()}
      />
      <DateTimeField
        mode="date"
        value={dateOfDay(values.day).getTime()}
        latest={dateOfDay(today + 1).getTime() - 1}
        error={errors.day}
        onChange={time => void form.setFieldValue('day', calendarDay(time))}
      />
    </EntrySheet>
  );
}
