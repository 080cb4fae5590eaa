import type {
  DayDraft,
  ProgramDraft
} from '@/features/programs/editor/draft/draft.types';
import { PROGRAM_LIMITS } from '@/features/programs/program-limits';
import { TOO_MANY_DAYS } from '@/features/programs/program.schema';
import { inWeekOrder, trainingSpread } from '@/features/programs/weekdays';
import { copyName } from '@/lib/free-name';
import { moveItem } from '@/lib/move-item';
import { randomId } from '@/lib/random-id';
import { UserError } from '@/lib/user-error';

const NEXT_FREE = [1, 3, 5, 6, 2, 4, 0];
const WEEK_IS_FULL = 'A week has seven days. Use a rotation for more.';

export function onWeekdays({ days }: ProgramDraft): boolean {
  return days.some(({ weekday }) => weekday !== null);
}

export function changeDay(
  draft: ProgramDraft,
  dayId: string,
  change: (day: DayDraft) => Partial<DayDraft>
): ProgramDraft {
  return {
    ...draft,
    days: draft.days.map(day =>
      day.id === dayId ? { ...day, ...change(day) } : day
    )
  };
}

export function setSchedule(
  draft: ProgramDraft,
  weekly: boolean
): ProgramDraft {
  if (weekly === onWeekdays(draft)) return draft;
  if (weekly && draft.days.length > 7) throw new UserError(WEEK_IS_FULL);
  const spread = weekly ? trainingSpread(draft.days.length) : [];
  return {
    ...draft,
    days: draft.days.map((day, at) => ({ ...day, weekday: spread[at] ?? null }))
  };
}

/** A day that already has that weekday takes this one's in exchange. */
export function setWeekday(
  draft: ProgramDraft,
  dayId: string,
  weekday: number
): ProgramDraft {
  const freed = draft.days.find(({ id }) => id === dayId)?.weekday ?? null;
  const days = draft.days.map(day => {
    if (day.id === dayId) return { ...day, weekday };
    return day.weekday === weekday ? { ...day, weekday: freed } : day;
  });
  return { ...draft, days: inWeekOrder(days) };
}

function insertDay(
  draft: ProgramDraft,
  day: Omit<DayDraft, 'weekday'>,
  at: number
): ProgramDraft {
  const { days } = draft;
  if (days.length >= PROGRAM_LIMITS.days) throw new UserError(TOO_MANY_DAYS);
  const weekday = onWeekdays(draft)
    ? NEXT_FREE.find(free => days.every(({ weekday }) => weekday !== free))
    : null;
  if (weekday === undefined) throw new UserError(WEEK_IS_FULL);
  const added = [...days.slice(0, at), { ...day, weekday }, ...days.slice(at)];
  return { ...draft, days: inWeekOrder(added) };
}

export function addDay(draft: ProgramDraft, id: string): ProgramDraft {
  const names = [...'ABCDEFGHIJKLMNO'].map(letter => `Day ${letter}`);
  const unused = names
    .slice(draft.days.length)
    .concat(names)
    .find(name => draft.days.every(day => day.name !== name));
  const day = { id, name: unused ?? '', slots: [] };
  return insertDay(draft, day, draft.days.length);
}

export function duplicateDay(
  draft: ProgramDraft,
  day: DayDraft,
  id: string
): ProgramDraft {
  const taken = draft.days.map(({ name }) => name);
  const copy = {
    id,
    name: copyName(day.name, taken, PROGRAM_LIMITS.dayNameLength),
    slots: day.slots.map(slot => ({ ...slot, id: randomId() }))
  };
  const at = draft.days.findIndex(each => each.id === day.id) + 1;
  return insertDay(draft, copy, at);
}

/** The weekdays stay where they are, and the days move between them. */
export function moveDay(
  draft: ProgramDraft,
  from: number,
  to: number
): ProgramDraft {
  const days = moveItem(draft.days, from, to).map((day, at) => ({
    ...day,
    weekday: draft.days[at]?.weekday ?? null
  }));
  return { ...draft, days };
}

export function removeDay(draft: ProgramDraft, dayId: string): ProgramDraft {
  return { ...draft, days: draft.days.filter(({ id }) => id !== dayId) };
}
