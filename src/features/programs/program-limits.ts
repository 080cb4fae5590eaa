export const PROGRAM_LIMITS = {
  nameLength: 60,
  dayNameLength: 30,
  days: 14,
  liftsPerDay: 20,
  sets: 10
} as const;
