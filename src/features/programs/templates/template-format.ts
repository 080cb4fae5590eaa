import type { Template } from '@/catalog/templates/template.types';

/** "3–4 days a week" */
export function describeFrequency({ daysPerWeek: { min, max } }: Template) {
  return `${min === max ? min : `${min}–${max}`} days a week`;
}
