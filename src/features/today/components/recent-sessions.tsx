import { router } from 'expo-router';
import { View } from 'react-native';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { AnyHiddenHistory } from '@/features/history/components/hidden-history-banner';
import { SessionCard } from '@/features/history/components/session-card';
import type { SessionDigest } from '@/features/history/history.repository';
import { useToday } from '@/lib/use-now';

export function RecentSessions({
  sessions
}: {
  sessions: readonly SessionDigest[];
}) {
  const today = useToday();
  return (
    <Section
      title="Recent sessions"
      action={{ label: 'History', onPress: () => router.navigate('/history') }}
    >
      <View className="gap-2">
        {sessions.map(session => (
          <SessionCard
            key={session.id}
            session={session}
            showMonth={today - session.day >= 7}
          />
        ))}
        {sessions.length === 0 && (
          <View className="rounded-md border border-dashed border-border p-4">
            <Text variant="label" tone="muted" className="text-center">
              Sessions that you finish are listed here.
            </Text>
          </View>
        )}
        {sessions.length === 0 && <AnyHiddenHistory />}
      </View>
    </Section>
  );
}
