/** The tinted fill that goes behind text of each tone. */
export const statusFills = {
  secondary: 'bg-muted',
  primary: 'bg-primary-subtle',
  success: 'bg-success-subtle',
  warning: 'bg-warning-subtle',
  danger: 'bg-danger-subtle',
  info: 'bg-info-subtle'
} as const;

export type StatusTone = keyof typeof statusFills;
