import DateTimePicker, {
  DateTimePickerAndroid
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns';
import { Platform, View } from 'react-native';
import { Button } from '@/components/ui/button';
import type { DateTimeFieldProps } from '@/components/ui/date-time-field.types';
import { Field } from '@/components/ui/field';
import { clockTime } from '@/lib/calendar-day';
import { useTheme } from '@/theme/theme-provider';

const MODES = ['date', 'time'] as const;

/** The platform's own pickers: inline on iOS, two dialogs on Android. */
export function DateTimeField({
  value,
  onChange,
  latest,
  dateOnly,
  error
}: DateTimeFieldProps) {
  const { colors, scheme } = useTheme();
  const picker = {
    value: new Date(value),
    maximumDate: new Date(latest),
    onChange: ({ type }: { type: string }, date?: Date) => {
      if (type === 'set' && date) onChange(date.getTime());
    }
  };

  return (
    <Field label={dateOnly ? 'Date' : 'Date and time'} error={error}>
      <View className="flex-row gap-2">
        {Platform.OS === 'ios' ? (
          <DateTimePicker
            {...picker}
            mode={dateOnly ? 'date' : 'datetime'}
            display="compact"
            accentColor={colors.primary}
            themeVariant={scheme}
          />
        ) : (
          MODES.slice(0, dateOnly ? 1 : 2).map(mode => (
            <Button
              key={mode}
              label={
                mode === 'date'
                  ? format(value, 'EEE d MMM yyyy')
                  : clockTime(value)
              }
              accessibilityHint={`Changes the ${mode}`}
              variant="secondary"
              className="grow"
              onPress={() => DateTimePickerAndroid.open({ ...picker, mode })}
            />
          ))
        )}
      </View>
    </Field>
  );
}
