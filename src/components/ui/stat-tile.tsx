import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import type { Tone } from '@/theme/palette';

interface StatTileProps {
  label: string;
  value: string;
  detail?: string;
  tone?: Tone;
  className?: string;
}

/** Tiles share the width of a `flex-row gap-2` parent. */
export function StatTile({
  label,
  value,
  detail,
  tone,
  className
}: StatTileProps) {
  return (
    <Card accessible className={cn('flex-1 gap-1 p-3', className)}>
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
