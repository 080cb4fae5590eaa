/** Indexed by a plan's `dupDay`. `share` is of the working e1RM. */
export const DUP_DAYS = [
  { name: 'Heavy', reps: 5, share: 0.85 },
  { name: 'Medium', reps: 8, share: 0.75 },
  { name: 'Light', reps: 12, share: 0.65 }
] as const;
