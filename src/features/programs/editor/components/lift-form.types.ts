import type { FormikErrors } from 'formik';

import type { Exercise } from '@/catalog/exercise.types';
import type { Unit } from '@/engine/lift.types';
import type { SlotDraft } from '@/features/programs/editor/draft/draft.types';
import type { LiftPreview } from '@/features/programs/preview/program-preview';

/** One lift of the editor's form. A sheet can't see Formik's context, so this is handed down. */
export interface LiftForm {
  slot: SlotDraft;
  exercise: Exercise;
  gymUnit: Unit;
  errors: FormikErrors<SlotDraft>;
  /** Absent while a field holds a bad value. */
  preview: LiftPreview | undefined;
  change: (changes: Partial<SlotDraft>) => void;
  setWeight: (text: string) => void;
}
