import type { Program } from '@/db/schema/planning.schema';
import type { Values } from '@/db/store.types';
import { storedValue } from '@/db/values';
import type { ProgramDraft } from '@/features/programs/editor/draft/draft.types';

/** Unsaved edits, by the program's id, or by its kind while it is new. */
export const storedDrafts = storedValue<Record<string, ProgramDraft>>(
  'program-drafts',
  {}
);

export function draftKey(program: Program | null, kind: Program['kind']) {
  return program?.id ?? kind;
}

/** Null forgets the draft. */
export function keepDraft(
  source: { values: Values },
  key: string,
  draft: ProgramDraft | null
): void {
  const { [key]: kept = null, ...others } = storedDrafts.read(source);
  if (kept === draft) return;
  storedDrafts.keep(source, draft ? { ...others, [key]: draft } : others);
}
