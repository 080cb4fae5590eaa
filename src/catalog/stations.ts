export const STATIONS = ['rack', 'flat-bench'] as const;
export type Station = (typeof STATIONS)[number];
