import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import type { Tone } from '@/theme/palette';
import { useLargeText } from '@/theme/text-scale';

interface StatTileProps {
  label: string;
  value: string;
  detail?: string;
  tone?: Tone;
  className?: string;
}

/** Tiles share the width of a `flex-row flex-wrap gap-2` parent. */
export function StatTile({
  label,
  value,
  detail,
  tone,
  className
}: StatTileProps) {
  const large = useLargeText();
  return (
    <Card
      accessible
      className={cn(
        'flex-1 gap-1 p-3',
        large &&
          'min-w-[55%] flex-row flex-wrap items-baseline justify-between gap-x-3',
        className
      )}
    >
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="heading" tone={tone} className="font-semibold">
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}
