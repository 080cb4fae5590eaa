import { useStoredValue } from '@/db/hooks/use-stored-value';
import type { Program } from '@/db/schema/planning.schema';
import { storedDrafts } from '@/features/programs/editor/draft/drafts.store';

/** The edits that a restart cut short, less those of a program that has gone. */
export function useUnsavedPrograms(programs: readonly Program[]) {
  return Object.entries(useStoredValue(storedDrafts)).flatMap(
    ([key, draft]) => {
      const isNew = key === draft.kind;
      if (!isNew && !programs.some(({ id }) => id === key)) return [];
      return {
        name: draft.name.trim() || `A new ${draft.kind}`,
        href: isNew
          ? `/programs/new?kind=${draft.kind}`
          : `/programs/${key}/edit`
      };
    }
  );
}
