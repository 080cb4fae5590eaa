import { useQuery } from '@/db/hooks/use-query';
import type { Reader } from '@/db/store.types';
import { loadPlanningContext } from '@/features/programs/planning-context.repository';
import {
  loadLastTrained,
  loadProgram
} from '@/features/programs/program.repository';
import { useToday } from '@/lib/use-now';

async function loadPlanning(reader: Reader, id: string | null, today: number) {
  const program = await loadProgram(reader, id);
  const last = program && (await loadLastTrained(reader, program.id));
  const context = await loadPlanningContext(reader);
  return { program, last, context, today };
}

export type Planning = Awaited<ReturnType<typeof loadPlanning>>;

/** A program, if an id is given, with all that previewing it takes. */
export function usePlanning(programId: string | null) {
  return useQuery(loadPlanning, programId, useToday());
}
