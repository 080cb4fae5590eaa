import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useSecondsLeft } from '@/features/rest-timer/hooks/use-seconds-left';
import { formatRest } from '@/features/rest-timer/rest-format';
import type { Rest } from '@/features/rest-timer/rest-timer.store';

export function Countdown({
  rest,
  ...text
}: { rest: Rest } & ComponentProps<typeof Text>) {
  return (
    <Text tabular {...text}>
      {formatRest(useSecondsLeft(rest.endsAt))}
    </Text>
  );
}

/** A line that shortens as the rest runs out. */
export function CountdownLine({ rest }: { rest: Rest }) {
  const share =
    (useSecondsLeft(rest.endsAt) * 1000) / (rest.endsAt - rest.startedAt);
  return (
    <View
      aria-hidden
      className="h-1 self-stretch overflow-hidden rounded-full bg-muted"
    >
      <View
        className="h-1 rounded-full bg-info"
        style={{ width: `${Math.min(100, share * 100)}%` }}
      />
    </View>
  );
}
