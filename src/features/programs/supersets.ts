interface Linked {
  id: string;
  supersetWithNext: boolean;
}

/** "A1", "A2", "B1"… for lifts in a superset, and null for the others. */
export function supersetTags(slots: readonly Linked[]): (string | null)[] {
  let group = -1;
  let place = 0;
  return slots.map((slot, index) => {
    if (slots[index - 1]?.supersetWithNext) place++;
    else if (slot.supersetWithNext && index < slots.length - 1) {
      group++;
      place = 1;
    } else return null;
    return `${String.fromCharCode(65 + group)}${place}`;
  });
}

/** Gives `arranged` with only neighbours that shared a superset in `before` linked. */
export function keepSupersets<Slot extends Linked>(
  before: readonly Slot[],
  arranged: readonly Slot[]
): Slot[] {
  const tags = supersetTags(before);
  const groups = new Map(before.map(({ id }, at) => [id, tags[at]?.[0]]));
  return arranged.map((slot, index) => {
    const group = groups.get(slot.id);
    const supersetWithNext =
      group !== undefined &&
      group === groups.get(arranged[index + 1]?.id ?? '');
    return slot.supersetWithNext === supersetWithNext
      ? slot
      : { ...slot, supersetWithNext };
  });
}

export function withoutSlot<Slot extends Linked>(
  slots: readonly Slot[],
  id: string
): Slot[] {
  return keepSupersets(
    slots,
    slots.filter(slot => slot.id !== id)
  );
}
