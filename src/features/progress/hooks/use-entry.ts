import { useState } from 'react';

import { attempt, offerUndo } from '@/components/ui/snackbar';
import { useStore } from '@/db/hooks/use-store';
import {
  setEntryDeleted,
  type EntryTable
} from '@/features/progress/entry.commands';

/** The state of a sheet that adds or edits one entry. Key the sheet by `key` for a fresh form. */
export function useEntry<Entry extends { id: string }>(
  table: EntryTable,
  deletedMessage: string
) {
  const store = useStore();
  const [sheet, setSheet] = useState<{
    key: number;
    open: boolean;
    entry?: Entry;
  }>({ key: 0, open: false });
  const { key, open, entry } = sheet;
  const onClose = () => setSheet(last => ({ ...last, open: false }));

  async function remove(id: string) {
    if (!(await attempt(() => setEntryDeleted(store, table, id, true)))) return;
    onClose();
    offerUndo(deletedMessage, () => setEntryDeleted(store, table, id, false));
  }

  return {
    key,
    edit: (next?: Entry) => setSheet({ key: key + 1, open: true, entry: next }),
    props: {
      open,
      entry,
      onClose,
      onDelete: entry && (() => void remove(entry.id))
    }
  };
}

export type EntryProps<Entry extends { id: string }> = ReturnType<
  typeof useEntry<Entry>
>['props'];
