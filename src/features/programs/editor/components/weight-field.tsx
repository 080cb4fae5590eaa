import { useState } from 'react';

import { NumberField } from '@/components/ui/number-field';
import { stepWeight } from '@/engine/loads';
import { formatWeight } from '@/engine/units';
import type { LiftForm } from '@/features/programs/editor/components/lift-form.types';
import type { LiftPreview } from '@/features/programs/preview/program-preview';
import { SLOT_RANGES } from '@/features/programs/program.schema';

const NOUNS = { weighted: 'added weight', assisted: 'assistance' } as const;

function hintFor({ next, coming: [first], trained }: LiftPreview): string {
  if (first?.plan.needsWeight) {
    return 'A light suggestion. Enter your own if you know it.';
  }
  const where =
    first?.plan === next
      ? 'next time'
      : `on ${first?.day.name}, which comes first`;
  const source = trained ? ' Change it to override your history.' : '';
  return `Your top set ${where}.${source}`;
}

/** Shows where the lift stands until the lifter types another weight. */
export function WeightField({ form }: { form: LiftForm }) {
  const { slot, exercise, gymUnit, errors } = form;
  // The field holds still while another one is half typed.
  const [preview, setPreview] = useState(form.preview);
  if (form.preview && form.preview !== preview) setPreview(form.preview);

  const plan = preview?.coming[0]?.plan;
  const top = plan?.sets.find(({ step }) => !step)?.weight;
  const current = top === undefined ? '' : formatWeight(top);
  const value = slot.newWeight ?? current;
  const { loading } = exercise;
  const noun =
    loading === 'weighted' || loading === 'assisted'
      ? NOUNS[loading]
      : 'weight';

  return (
    <NumberField
      label={`${preview?.trained ? 'Next' : 'Starting'} ${noun}`}
      hint={preview && hintFor(preview)}
      unit={slot.newWeight === null ? gymUnit : slot.newWeightUnit}
      value={value}
      placeholder={current}
      error={errors.newWeight}
      onChangeText={form.setWeight}
      step={(typed, direction) =>
        plan
          ? stepWeight(plan.loads, value === '' ? (top ?? 0) : typed, direction)
          : typed
      }
      {...SLOT_RANGES.weight}
    />
  );
}
