import { useState } from 'react';

import { attempt } from '@/components/ui/snackbar';
import { useStore } from '@/db/hooks/use-store';
import { exportHistory } from '@/features/export/export.commands';

export function useExport() {
  const store = useStore();
  const [exporting, setExporting] = useState(false);

  async function start() {
    setExporting(true);
    await attempt(
      () => exportHistory(store),
      'Couldn’t export your history. Try again.'
    );
    setExporting(false);
  }
  return { exporting, start };
}
