import { liveLift } from '@/engine/live-sets';
import { prescribeLift } from '@/engine/prescribe';
import { applyEvent, applySession } from '@/engine/replay';
import { defaultSlot } from '@/engine/slot-defaults';
import { emptyTrainingState } from '@/engine/training-state';
import { DAY_MS } from '@/lib/durations';
import { AS_PRESCRIBED, parseSet } from '@tools/rules/case-file';
import { logSets } from '@tools/rules/run-case';

export const GYM = {
  id: 'home',
  unit: 'kg',
  barWeight: 20,
  plates: [25, 25, 20, 20, 15, 10, 10, 5, 5, 2.5, 1.25],
  dumbbells: [4, 6, 8, 10, 12.5, 15, 20, 24, 28, 30, 32, 34],
  stackStep: 5,
  overrides: {}
};
export const HOTEL = { ...GYM, id: 'hotel', dumbbells: [5, 10, 15, 20] };
export const POUND_GYM = {
  ...GYM,
  id: 'pounds',
  unit: 'lb',
  barWeight: 45,
  plates: [45, 45, 45, 25, 10, 10, 5, 2.5],
  dumbbells: [10, 20, 30, 40, 50, 60, 70, 80],
  stackStep: 10
};

export const BARBELL = {
  id: 'lift',
  equipment: 'barbell',
  loading: 'loaded',
  primaryMuscles: ['quads'],
  secondaryMuscles: [],
  increment: { kg: 2.5, lb: 5 },
  restSeconds: 180
};
export const DUMBBELL = { ...BARBELL, equipment: 'dumbbell' };
export const MACHINE = { ...BARBELL, equipment: 'machine' };
export const ASSISTED = { ...MACHINE, loading: 'assisted' };
export const BODYWEIGHT = {
  ...BARBELL,
  equipment: 'bodyweight',
  loading: 'bodyweight'
};
export const WEIGHTED = { ...BODYWEIGHT, loading: 'weighted' };
export const TIMED = { ...BODYWEIGHT, loading: 'timed' };

export const FIVES = { model: 'linear', repMin: 5, repMax: 5 };
export const TENS = { model: 'linear', repMin: 10, repMax: 10 };
export const DOUBLE = { model: 'double', repMin: 8, repMax: 12 };
export const DUP = { model: 'dup', repMin: 5, repMax: 12 };

export const written = sets =>
  sets.map(set => `${set.weight}x${set.reps}`).join(' ');

const listOf = log => log.split(/,\s*/).filter(Boolean);

/**
 * Trains one lift every other day. A log is sets with commas between, and
 * options may give a session's `gym`, `slot` (null for an added lift),
 * `easing`, or the days `after` the last one.
 */
export class Lifter {
  state = emptyTrainingState();
  sessions = [];
  events = [];
  day = 0;
  outcome;

  constructor(settings = {}, exercise = BARBELL, gym = GYM) {
    this.settings = { ...FIVES, ...settings };
    this.exercise = exercise;
    this.gym = gym;
  }

  prescribe({ gym = this.gym, slot = {}, easing, after = 2 } = {}) {
    const { state, exercise } = this;
    return prescribeLift({
      state,
      exercise,
      gym,
      slot:
        slot &&
        defaultSlot(exercise, this.gym.unit, { ...this.settings, ...slot }),
      day: this.day + after,
      easing
    });
  }

  /** The next session's sets, such as "100x5 100x5 100x5". */
  next(options) {
    return written(this.prescribe(options).plan.sets);
  }

  /** The next session's first set. */
  first(options) {
    return this.next(options).split(' ')[0];
  }

  /** An open session with `log` done. */
  open(log, options) {
    const prescription = this.prescribe(options);
    const sets = logSets(
      prescription,
      log === undefined ? AS_PRESCRIBED : listOf(log)
    );
    const live = () => liveLift(prescription, sets);
    const remaining = () => written(live().sets.filter(set => !set.logged));
    return { ...prescription, sets, live, remaining };
  }

  finish(lifts, after = 2) {
    this.day += after;
    const session = {
      id: `session ${this.sessions.length}`,
      startedAt: this.day * DAY_MS + this.sessions.length,
      day: this.day,
      lifts: lifts.map(({ plan, sets }) => ({
        exerciseId: this.exercise.id,
        plan,
        sets
      }))
    };
    const { state, outcomes } = applySession(
      this.state,
      session,
      () => this.exercise
    );
    this.sessions.push(session);
    this.state = state;
    this.outcome = outcomes[0];
    return this;
  }

  /** With no log, as prescribed. */
  train(log, options) {
    return this.finish([this.open(log, options)], options?.after);
  }

  repeat(times, log, options) {
    for (let count = 0; count < times; count++) this.train(log, options);
    return this;
  }

  /** The first set of each of the next sessions, all done as prescribed. */
  run(times, options) {
    return Array.from({ length: times }, (_, count) => {
      const own = count === 0 ? options : { ...options, after: 2 };
      const set = this.first(own);
      this.train(undefined, own);
      return set;
    }).join(' ');
  }

  import(log, { unit = 'kg', after } = {}) {
    const sets = listOf(log).map(text => ({
      ...parseSet(text, false),
      unit,
      plannedIndex: null,
      seconds: null,
      adjustmentUndone: false
    }));
    return this.finish([{ plan: null, sets }], after);
  }

  choose(choice, after = 0) {
    const event = {
      id: `event ${String(this.events.length).padStart(3, '0')}`,
      at: (this.day + after) * DAY_MS + this.sessions.length - 1,
      exerciseId: this.exercise.id,
      scheme: this.prescribe().plan.scheme,
      weight: null,
      unit: this.gym.unit,
      ...choice
    };
    this.events.push(event);
    this.state = applyEvent(this.state, event);
    return this;
  }

  get offers() {
    return this.outcome.offers.map(offer => offer.label);
  }

  accept(label) {
    return this.choose(
      this.outcome.offers.find(offer => offer.label === label).event
    );
  }
}
