import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { ErrorState } from '@/components/ui/states';
import { openDeviceStore } from '@/db/device-store';
import { StoreContext } from '@/db/hooks/use-store';
import { createQueryClient } from '@/db/query-client';
import type { Store } from '@/db/store.types';
import { UiProvider } from '@/providers/ui-provider';

type Opened = { store: Store; queries: QueryClient } | { problem: string };

type Prepare = (store: Store) => Promise<void>;

async function open(prepare: Prepare): Promise<Opened> {
  try {
    const store = await openDeviceStore();
    await prepare(store);
    return { store, queries: createQueryClient(store) };
  } catch (error) {
    return { problem: error instanceof Error ? error.message : String(error) };
  }
}

let opening: Promise<Opened> | undefined;

/** Shows the app once its history is open. It never falls back on an empty one. */
export function StoreProvider({
  prepare,
  children
}: {
  /** Runs on the open store before anything shows. */
  prepare: Prepare;
  children: ReactNode;
}) {
  const [opened, setOpened] = useState<Opened>();

  useEffect(() => {
    opening = opening ?? open(prepare);
    void opening.then(setOpened);
  }, [prepare]);

  function retry() {
    opening = open(prepare);
    void opening.then(setOpened);
  }

  if (!opened) return null;
  if ('problem' in opened) {
    return (
      <UiProvider preference="system">
        <Screen>
          <ErrorState
            title="Couldn’t open your history"
            message={`${opened.problem}\nNothing you saved has been changed.`}
            onRetry={retry}
          />
        </Screen>
      </UiProvider>
    );
  }
  return (
    <StoreContext value={opened.store}>
      <QueryClientProvider client={opened.queries}>
        {children}
      </QueryClientProvider>
    </StoreContext>
  );
}
