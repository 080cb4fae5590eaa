import type { Exercise } from '@/catalog/exercise.types';
import type { Gym } from '@/catalog/gym.types';
import type { Station } from '@/catalog/stations';

export type GymEquipment = Pick<Gym, 'stations' | 'plates' | 'dumbbells'>;

/** Stations that do another's job as well as their own. */
const STAND_INS: Partial<Record<Station, Station>> = {
  'flat-bench': 'adjustable-bench',
  'cable-tower': 'cable-crossover',
  box: 'flat-bench'
};

function hasStation(gym: GymEquipment, station: Station): boolean {
  const standIn = STAND_INS[station];
  return (
    gym.stations.includes(station) ||
    (standIn !== undefined && hasStation(gym, standIn))
  );
}

/** Whether the gym has the exercise's stations and something to load it with. */
export function gymAllows(
  gym: GymEquipment,
  exercise: Pick<Exercise, 'equipment' | 'loading' | 'stations'>
): boolean {
  const { equipment, loading, stations } = exercise;
  if (!stations.every(station => hasStation(gym, station))) return false;
  if (equipment === 'barbell') return gym.plates.length > 0;
  if (equipment === 'dumbbell') return gym.dumbbells.length > 0;
  return loading !== 'weighted' || gym.plates.length + gym.dumbbells.length > 0;
}
