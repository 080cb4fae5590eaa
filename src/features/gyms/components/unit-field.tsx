import { gymInUnit } from '@/catalog/gym-units';
import { confirm } from '@/components/ui/confirm';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { closeSnackbar, openSnackbar } from '@/components/ui/snackbar';
import { UNITS, type Unit } from '@/engine/lift.types';
import { draftGym, toGymValues } from '@/features/gyms/gym-form.values';
import type { GymFormState } from '@/features/gyms/hooks/use-gym-form';

const OPTIONS = UNITS.map(unit => ({ value: unit, label: unit }));

export function UnitField({ form }: { form: GymFormState }) {
  async function change(unit: Unit) {
    if (unit === form.values.unit) return;
    const gym = draftGym(form.values);
    if (!gym) return openSnackbar({ message: 'Fix the marked numbers first.' });

    const like = gymInUnit(gym, unit);
    const reversible =
      JSON.stringify(gymInUnit(like, gym.unit)) === JSON.stringify(gym);
    const agreed =
      reversible ||
      (await confirm({
        title: `Change to ${unit}?`,
        message: `Your bar, plates, dumbbells and steps are replaced by the nearest sizes sold in ${unit}.`,
        confirmLabel: `Change to ${unit}`
      }));
    if (!agreed) return;
    // An Undo still on offer would bring back weights in the old unit.
    closeSnackbar();
    await form.setValues(toGymValues(like));
  }

  return (
    <Field label="Unit" hint="As marked on the plates. Sessions here use it.">
      <SegmentedControl
        label="Unit"
        options={OPTIONS}
        value={form.values.unit}
        onChange={unit => void change(unit)}
      />
    </Field>
  );
}
