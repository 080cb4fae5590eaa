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

/** The platform's own pickers: inline on iOS, two dialogs on Android. */
export function DateTimeField({
  value,
  onChange,
  latest,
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
    <Field label="Date and time" error={error}>
      <View className="flex-row gap-2">
        {Platform.OS === 'ios' ? (
          <DateTimePicker
            {...picker}
            mode="datetime"
            display="compact"
            accentColor={colors.primary}
            themeVariant={scheme}
          />
        ) : (
          (['date', 'time'] as const).map(mode => (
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
