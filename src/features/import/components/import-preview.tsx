import { useState } from 'react';
import { View } from 'react-native';

import type { Exercise } from '@/catalog/exercise.types';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { ExercisePickerSheet } from '@/features/exercises/components/exercise-picker-sheet';
import type { ImportPlan } from '@/features/import/import-plan.repository';
import type { Match } from '@/features/import/match-lifts';
import { plural } from '@/lib/plural';

const setCount = ({ lifts }: Match) =>
  lifts.reduce((sum, { sets }) => sum + sets.length, 0);

function describeLeftOut({ history, knownSets }: ImportPlan): string {
  const rows = Object.entries({ ...history.leftOut, bad: history.badRows })
    .filter(([, count]) => count > 0)
    .map(([reason, count]) => plural(count, `${reason} row`));
  if (knownSets > 0)
    rows.unshift(`${plural(knownSets, 'set')} already in your history`);
  return rows.length > 0
    ? `Left out: ${rows.join(', ')}.`
    : 'No row is left out.';
}

interface ImportPreviewProps {
  plan: ImportPlan;
  onRematch: (match: Match, exercise: Exercise) => void;
}

export function ImportPreview({ plan, onRematch }: ImportPreviewProps) {
  const [correcting, setCorrecting] = useState<Match | null>(null);
  const matches = [...plan.matches].sort((a, b) => setCount(b) - setCount(a));
  return (
    <>
      <View className="flex-row gap-2">
        <StatTile label="Sessions" value={String(plan.additions.length)} />
        <StatTile label="Sets" value={String(plan.newSets)} />
        <StatTile label="Exercises" value={String(matches.length)} />
      </View>
      <Text variant="label" tone="muted">
        {plan.history.app ? `Exported by ${plan.history.app}. ` : ''}
        {describeLeftOut(plan)}
      </Text>
      {matches.length > 0 && (
        <Section title="Tap a match to correct it">
          <ListCard>
            {matches.map(match => (
              <ListRow
                key={match.newId}
                title={match.name}
                subtitle={
                  match.exercise
                    ? `As ${match.exercise.name}`
                    : 'As a new custom exercise'
                }
                value={plural(setCount(match), 'set')}
                onPress={() => setCorrecting(match)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <ExercisePickerSheet
        single
        open={correcting !== null}
        onClose={() => setCorrecting(null)}
        onPick={([exercise]) =>
          correcting && exercise && onRematch(correcting, exercise)
        }
      />
    </>
  );
}
