import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatDuration } from '@/features/history/session-format';
import type { Session } from '@/features/session/session.repository';
import { openSessionScreen } from '@/features/today/hooks/use-start-session';
import { useNow } from '@/lib/use-now';
import type { Tone } from '@/theme/palette';

function Figure({
  label,
  value,
  tone
}: {
  label: string;
  value: string | null;
  tone?: Tone;
}) {
  return (
    <View accessible className="gap-0.5">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="heading" tone={tone} tabular className="font-semibold">
        {value}
      </Text>
    </View>
  );
}

export function ResumeCard({ session }: { session: Session }) {
  const elapsed = useNow(now =>
    formatDuration({ startedAt: session.startedAt, endedAt: now })
  );

  return (
    <Card className="gap-4 rounded-lg border-primary-border bg-primary-subtle">
      <View className="gap-0.5">
        <Text variant="overline" tone="primary">
          In progress
        </Text>
        <Text variant="section" numberOfLines={2}>
          {session.name}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-8 gap-y-2">
        <Figure label="Elapsed" value={elapsed} />
      </View>
      <Button
        label="Resume session"
        icon={Play}
        size="lg"
        onPress={openSessionScreen}
      />
    </Card>
  );
}
