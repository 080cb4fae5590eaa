import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { guideFor } from '@/catalog/exercise-guides';
import type { Exercise } from '@/catalog/exercise.types';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

const MARK = 'min-h-6 min-w-6 items-center justify-center rounded-full';

/** The steps and mistakes of a bundled exercise. A borrowed demo brings none. */
export function ExerciseGuide({ exercise }: { exercise: Exercise }) {
  const guide =
    !exercise.custom && exercise.demo !== null && guideFor(exercise.demo);
  if (!guide) return null;

  return (
    <>
      <Section title="How to do it">
        {guide.steps.map((step, index) => (
          <View key={step} accessible className="flex-row items-start gap-3">
            <View className={`${MARK} bg-border`}>
              <Text variant="caption" tabular>
                {index + 1}
              </Text>
            </View>
            <Text className="flex-1 pt-px">{step}</Text>
          </View>
        ))}
      </Section>
      <Section title="Common mistakes">
        {guide.mistakes.map(mistake => (
          <View key={mistake} className="flex-row items-start gap-3">
            <View className={`${MARK} bg-danger-subtle`}>
              <Icon as={X} size={14} strokeWidth={2.5} tone="danger" />
            </View>
            <Text className="flex-1 pt-px">{mistake}</Text>
          </View>
        ))}
      </Section>
    </>
  );
}
