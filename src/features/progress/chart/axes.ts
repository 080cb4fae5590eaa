import { format } from 'date-fns/format';

import type { SeriesPoint } from '@/features/progress/chart/series';
import { dateOfDay } from '@/lib/calendar-day';
import { formatShortDay } from '@/lib/date-format';

const MONTH_LABELS_FROM_DAYS = 200;

export interface Axis {
  domain: [number, number];
  ticks: number[];
}

/** Whole, round figures that enclose every value. A flat line sits in the middle. */
export function valueAxis(points: readonly SeriesPoint[]): Axis {
  const values = points.flatMap(({ value, trend }) => [value, trend ?? value]);
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  const rough = Math.max(1, (high - low) / 5);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find(size => size * power >= rough) ?? 10);
  const margin = low === high ? step : 0;
  const from = Math.max(0, Math.floor((low - margin) / step));
  const to = Math.ceil((high + margin) / step);
  return {
    domain: [from * step, to * step],
    ticks: Array.from({ length: to - from + 1 }, (_, at) => (from + at) * step)
  };
}

/** Up to three dates, set in from the ends so that their labels fit. */
export function dayAxis(
  points: readonly SeriesPoint[]
): Axis & { label: (day: number) => string } {
  const first = points[0]?.day ?? 0;
  const last = points.at(-1)?.day ?? 0;
  const span = last - first;
  const margin = span < 7 ? Math.max(0.5, span / 6) : span / 30;
  const ticks = [1, 3, 5].map(sixths =>
    Math.round(first + (span * sixths) / 6)
  );
  return {
    domain: [first - margin, last + margin],
    ticks: [...new Set(ticks)],
    label:
      span < MONTH_LABELS_FROM_DAYS
        ? formatShortDay
        : day => format(dateOfDay(day), 'MMM yyyy')
  };
}
