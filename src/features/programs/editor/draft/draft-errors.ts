import { getIn, type FormikErrors } from 'formik';

import type {
  ProgramDraft,
  SlotDraft
} from '@/features/programs/editor/draft/draft.types';

type Errors = FormikErrors<ProgramDraft>;

const FIELD_NAMES: Partial<Record<keyof SlotDraft, string>> = {
  sets: 'Sets',
  repMin: 'Reps',
  repMax: 'Max reps',
  increment: 'Increment',
  newWeight: 'Weight',
  patternWeightStep: 'Weight step',
  patternRepStep: 'Rep step',
  targetRpe: 'Target RPE',
  restSeconds: 'Rest'
};

export function dayErrors(errors: Errors, day: number) {
  const slots: unknown = getIn(errors, `days.${day}.slots`);
  return {
    any: getIn(errors, `days.${day}`) !== undefined,
    name: getIn(errors, `days.${day}.name`) as string | undefined,
    empty: typeof slots === 'string' ? slots : undefined
  };
}

export function slotErrors(
  errors: Errors,
  day: number,
  slot: number
): FormikErrors<SlotDraft> {
  const slots: unknown = getIn(errors, `days.${day}.slots`);
  return (Array.isArray(slots) && slots[slot]) || {};
}

/** "Sets: Enter 1 to 10.", for the lift's row once its sheet is closed. */
export function firstFault(errors: FormikErrors<SlotDraft>) {
  const [field, message] = Object.entries(errors)[0] ?? [];
  return field && `${FIELD_NAMES[field as keyof SlotDraft]}: ${message}`;
}
