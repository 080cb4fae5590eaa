import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

/** What an empty section will hold, and how to fill it. */
export function NoteCard({ children }: { children: string }) {
  return (
    <Card className="border-dashed bg-transparent">
      <Text variant="label" tone="muted" className="text-center">
        {children}
      </Text>
    </Card>
  );
}
