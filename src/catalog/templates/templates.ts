import { BARBELL_NOVICE_TEMPLATES } from '@/catalog/templates/plans/barbell-novice';
import { BARBELL_SIZE_TEMPLATES } from '@/catalog/templates/plans/barbell-size';
import { BARBELL_STRENGTH_TEMPLATES } from '@/catalog/templates/plans/barbell-strength';
import { BODYWEIGHT_TEMPLATES } from '@/catalog/templates/plans/bodyweight';
import { DUMBBELL_TEMPLATES } from '@/catalog/templates/plans/dumbbells';
import { FULL_GYM_TEMPLATES } from '@/catalog/templates/plans/full-gym';
import { FULL_GYM_SPLIT_TEMPLATES } from '@/catalog/templates/plans/full-gym-splits';
import { MACHINE_TEMPLATES } from '@/catalog/templates/plans/machines';
import type { Template } from '@/catalog/templates/template.types';

/** In the order shown. Of two that suit a lifter equally, the earlier is picked. */
export const TEMPLATES: readonly Template[] = [
  ...BARBELL_NOVICE_TEMPLATES,
  ...BARBELL_STRENGTH_TEMPLATES,
  ...BARBELL_SIZE_TEMPLATES,
  ...FULL_GYM_TEMPLATES,
  ...FULL_GYM_SPLIT_TEMPLATES,
  ...MACHINE_TEMPLATES,
  ...DUMBBELL_TEMPLATES,
  ...BODYWEIGHT_TEMPLATES
];
