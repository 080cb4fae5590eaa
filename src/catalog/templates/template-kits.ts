import { exerciseBySlug } from '@/catalog/exercises';
import { gymAllows, type GymEquipment } from '@/catalog/gym-coverage';
import type { TemplateKit } from '@/catalog/templates/template.types';

export const KIT_LABELS: Record<TemplateKit, string> = {
  full: 'Full gym',
  barbell: 'Barbell',
  machines: 'Machines',
  dumbbells: 'Dumbbells',
  'pull-up-bar': 'Pull-up bar',
  bodyweight: 'Bodyweight'
};

/** The kits that a gym has, the one that loads best first. */
export function gymKits(gym: GymEquipment): TemplateKit[] {
  const allows = (...slugs: string[]) =>
    slugs.some(slug => gymAllows(gym, exerciseBySlug(slug)));
  const barbell = allows('barbell-back-squat');
  const dumbbells = allows('goblet-squat');
  const stacks = allows('lat-pulldown', 'seated-cable-row', 'machine-row');
  const kits: [TemplateKit, boolean][] = [
    ['full', barbell && dumbbells && stacks],
    ['barbell', barbell],
    ['machines', stacks && allows('leg-press', 'hack-squat')],
    ['dumbbells', dumbbells],
    // With no rack the barbell plans still beat bodyweight, once they are fitted.
    ['barbell', !barbell && allows('barbell-deadlift')],
    ['machines', stacks || allows('standing-cable-row')],
    ['pull-up-bar', allows('pull-up')],
    ['bodyweight', true]
  ];
  return [...new Set(kits.filter(([, has]) => has).map(([kit]) => kit))];
}
