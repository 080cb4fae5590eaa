import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { FinishedSessionGate } from '@/features/history/components/finished-session-gate';
import { SessionStats } from '@/features/history/components/session-stats';
import { formatStart } from '@/features/history/session-format';
import { SaveAsRoutineButton } from '@/features/programs/components/save-as-routine-button';
import { UpdateProgramOffer } from '@/features/programs/components/update-program-offer';
import type { Session } from '@/features/session/session.repository';
import { NextTargetsSection } from '@/features/summary/components/next-targets-section';
import { RecordsSection } from '@/features/summary/components/records-section';
import { useSummary } from '@/features/summary/hooks/use-summary';

function Heading({ session }: { session: Session }) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text variant="title">Session done</Text>
        <Text tone="secondary" numberOfLines={2}>
          {session.name}
        </Text>
        <Text variant="label" tone="muted">
          {formatStart(session)}
        </Text>
      </View>
      <View className="size-14 items-center justify-center rounded-full bg-success-subtle">
        <Icon as={Check} size={28} tone="success" strokeWidth={2.5} />
      </View>
    </View>
  );
}

function Results({ sessionId }: { sessionId: string }) {
  const { data: summary, error, refetch } = useSummary(sessionId);
  if (error) return <ErrorState onRetry={() => void refetch()} />;
  if (!summary) return <LoadingState />;
  return (
    <>
      <RecordsSection lifts={summary.records} />
      <NextTargetsSection sessionId={sessionId} summary={summary} />
    </>
  );
}

function SessionSummary({ session }: { session: Session }) {
  return (
    <Screen
      footer={
        <Button label="Done" size="lg" onPress={() => router.dismissTo('/')} />
      }
    >
      <Heading session={session} />
      <SessionStats session={session} />
      <UpdateProgramOffer session={session} />
      <Results sessionId={session.id} />
      <View className="gap-2">
        <SaveAsRoutineButton session={session} />
        <Button
          label="Review or edit sets"
          icon={Pencil}
          variant="secondary"
          onPress={() => router.dismissTo(`/history/${session.id}`)}
        />
      </View>
    </Screen>
  );
}

export function SummaryScreen() {
  return (
    <FinishedSessionGate>
      {session => <SessionSummary session={session} />}
    </FinishedSessionGate>
  );
}
