import type { SlotSettings, Unit } from '@/engine/lift.types';
import type { Experience } from '@/engine/starting-weight';

export type TemplateGoal = 'strength' | 'hypertrophy' | 'general';

/** The equipment that a template is written for. */
export type TemplateKit =
  'full' | 'barbell' | 'machines' | 'dumbbells' | 'pull-up-bar' | 'bodyweight';

export type Scheme = Pick<
  SlotSettings,
  'model' | 'sets' | 'repMin' | 'repMax'
> &
  Partial<Pick<SlotSettings, 'repPattern' | 'lastSetAmrap'>>;

export interface TemplateLift {
  /** The exercise, then the stand-ins to try before its nearest alternative. */
  slugs: readonly [string, ...string[]];
  scheme: Scheme;
  supersetWithNext?: boolean;
  /** In place of the exercise's own. A stand-in doesn't take it. */
  increment?: Record<Unit, number>;
}

export interface TemplateDay {
  name: string;
  /** Main lifts come first, because a new lifter is shown only the first few. */
  lifts: readonly TemplateLift[];
}

export interface Template {
  /** Saved with the programs that follow it, so it never changes. */
  id: string;
  name: string;
  /** Who it is for, in a sentence. */
  audience: string;
  /** How it trains and progresses, in a sentence. */
  summary: string;
  kit: TemplateKit;
  /** Best suited first. */
  goals: readonly TemplateGoal[];
  levels: readonly Experience[];
  /** The days rotate in order, so any number of sessions in this range works. */
  daysPerWeek: { min: number; max: number };
  days: readonly TemplateDay[];
}
