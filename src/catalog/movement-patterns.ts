export const MOVEMENT_PATTERNS = ['squat', 'hinge', 'other'] as const;
export type MovementPattern = (typeof MOVEMENT_PATTERNS)[number];
