export const motion = {
  pressScale: 0.97,
  pressMs: 120,
  changeMs: 180,
  spring: { damping: 24, stiffness: 280, mass: 0.8 }
} as const;
