import { getIn, useFormik, type FormikProps } from 'formik';

import type { Gym } from '@/catalog/gym.types';
import { gymSchema } from '@/features/gyms/gym-form.schema';
import {
  toGym,
  toGymValues,
  type GymValues
} from '@/features/gyms/gym-form.values';

export type GymFormState = FormikProps<GymValues>;

export function useGymForm(
  gym: Gym,
  onSave: (gym: Gym) => unknown
): GymFormState {
  return useFormik({
    initialValues: toGymValues(gym),
    validationSchema: gymSchema,
    onSubmit: async values => void (await onSave(toGym(values)))
  });
}

/** The props of a text field, whose error shows once it has been left or submitted. */
export function fieldProps<Values>(form: FormikProps<Values>, path: string) {
  const shown = form.submitCount > 0 || getIn(form.touched, path);
  return {
    value: getIn(form.values, path) as string,
    error: shown ? (getIn(form.errors, path) as string | undefined) : undefined,
    onChangeText: (text: string) => void form.setFieldValue(path, text),
    onBlur: () => void form.setFieldTouched(path)
  };
}
