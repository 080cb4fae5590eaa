import type { Store } from '@/db/store.types';
import type { ProgramDraft } from '@/features/programs/editor/draft/draft.types';
import {
  daysOfDraft,
  weightChoicesOf
} from '@/features/programs/editor/draft/program-draft';
import { weightEvents } from '@/features/programs/preview/weight-choices';
import { putProgram } from '@/features/programs/program.commands';
import { checkProgram } from '@/features/programs/program.schema';
import { saveLiftEvent } from '@/features/progression/lift-event.commands';

/** Saves the program and the weights typed into it together, or neither. */
export function saveDraft(store: Store, draft: ProgramDraft): Promise<void> {
  return store.write(async writer => {
    checkProgram(draft);
    await putProgram(writer, { ...draft, days: daysOfDraft(draft) });
    for (const event of weightEvents(weightChoicesOf(draft))) {
      await saveLiftEvent(writer, { ...event, sessionId: null });
    }
  });
}
