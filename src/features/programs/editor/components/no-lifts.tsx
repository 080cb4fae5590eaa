import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { cn } from '@/lib/cn';

interface NoLiftsProps {
  error: string | false | undefined;
  onPress: () => void;
}

export function NoLifts({ error, onPress }: NoLiftsProps) {
  return (
    <Touchable
      onPress={onPress}
      className={cn(
        'mb-2 gap-1 rounded-md border border-dashed p-6',
        error ? 'border-danger' : 'border-muted-foreground'
      )}
    >
      <Text
        aria-live="polite"
        variant="strong"
        tone={error ? 'danger' : 'primary'}
        className="text-center"
      >
        {error || 'Choose the first lifts'}
      </Text>
      <Text variant="label" tone="muted" className="text-center">
        Each arrives with sets, reps and a progression that suit it.
      </Text>
    </Touchable>
  );
}
