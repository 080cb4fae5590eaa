import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryState } from '@/components/ui/states';
import {
  usePlanning,
  type Planning
} from '@/features/programs/hooks/use-planning';

interface PlanningGateProps {
  title: string;
  programId: string | null;
  children: (planning: Planning) => ReactNode;
}

/** The loading, failed and missing states of a screen that previews a program. */
export function PlanningGate({
  title,
  programId,
  children
}: PlanningGateProps) {
  const query = usePlanning(programId);
  const { data } = query;
  if (data && (data.program || programId === null)) return children(data);

  return (
    <Screen back title={title}>
      {data && (
        <EmptyState
          title="This program has been deleted"
          message="Its sessions are still in your history."
        />
      )}
      <QueryState query={query} />
    </Screen>
  );
}
