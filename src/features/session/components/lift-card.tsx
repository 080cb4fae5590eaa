import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { View } from 'react-native';
import type { Gym } from '@/catalog/gym.types';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ExerciseThumbnail } from '@/features/exercises/components/exercise-thumbnail';
import { AddSetButton } from '@/features/session/components/add-set-button';
import {
  AdjustmentBanner,
  EffortPrompt
} from '@/features/session/components/effort-prompt';
import { LiftSets } from '@/features/session/components/lift-sets';
import { RecordNote } from '@/features/session/components/set-line';
import { useLiftPast } from '@/features/session/hooks/use-lift-past';
import { countSets, setsLeft } from '@/features/session/next-set';
import { focusOn, openSheet } from '@/features/session/session-view.store';
import type { SessionLift } from '@/features/session/session.repository';
import { formatSets } from '@/features/session/set-format';
import { liveOf, setRows } from '@/features/session/set-rows';

interface LiftCardProps {
  lift: SessionLift;
  gym: Gym;
  open: boolean;
  /** The session's latest set, if it is this lift's. */
  latestSetId: string | null;
}

function summaryOf(lift: SessionLift, unit: Gym['unit']): string {
  const { loading } = lift.exercise;
  const { done, total } = countSets([lift]);
  const rows = setRows(lift, []).filter(row => row.kind === 'working');
  if (total === 0) return lift.skipped ? 'Skipped' : 'No working sets';
  if (done === 0)
    return formatSets(
      rows.flatMap(row => row.target ?? []),
      loading
    );
  const logged = formatSets(
    rows.flatMap(row => row.logged ?? []),
    loading,
    unit
  );
  return done < total ? `${logged} · ${total - done} to go` : logged;
}

/** A card folds as its set is logged, but that set can still be rated or followed by a drop set. */
function AfterSet({
  lift,
  setId,
  record
}: {
  lift: SessionLift;
  setId: string;
  record?: string;
}) {
  const live = liveOf(lift);
  const row = setRows(lift, [], live).find(({ id }) => id === setId);
  const adjustment = live.adjustments.find(({ cause }) => cause.id === setId);
  if (!row?.logged || lift.skipped) return null;
  return (
    <View className="gap-1 px-2 pb-1">
      {setsLeft(lift).length === 0 && <AddSetButton lift={lift} />}
      {record && <RecordNote text={record} className="px-1" />}
      {row.kind === 'working' && (
        <EffortPrompt set={row.logged} name={row.name} />
      )}
      {adjustment && setsLeft(lift).length > 0 && (
        <AdjustmentBanner adjustment={adjustment} />
      )}
    </View>
  );
}

export const LiftCard = memo(function LiftCard({
  lift,
  gym,
  open,
  latestSetId
}: LiftCardProps) {
  const { id: liftId, exercise } = lift;
  const { lastTime, records } = useLiftPast(lift);
  const { done, total } = countSets([lift]);

  return (
    <View
      role="group"
      aria-label={exercise.name}
      className="rounded-lg border border-border bg-card"
    >
      <View className="flex-row items-center gap-3 p-2 pr-1">
        <Touchable
          aria-label={`Show how to do ${exercise.name}`}
          onPress={() => openSheet({ kind: 'demo', liftId })}
        >
          <ExerciseThumbnail exercise={exercise} size={48} />
        </Touchable>
        <Touchable
          aria-expanded={open}
          className="min-h-12 flex-1 flex-row items-center gap-2"
          onPress={() => focusOn(liftId)}
        >
          <View className="flex-1">
            <Text
              variant={open ? 'heading' : 'strong'}
              tone={lift.skipped ? 'muted' : 'default'}
              numberOfLines={open ? 3 : 2}
              className="font-semibold"
            >
              {exercise.name}
            </Text>
            <Text variant="label" tone="muted" numberOfLines={2}>
              {open ? lift.explanation?.reason : summaryOf(lift, gym.unit)}
            </Text>
          </View>
          {!open && done > 0 && done === total && (
            <Icon as={CircleCheck} tone="success" />
          )}
        </Touchable>
        <IconButton
          icon={Ellipsis}
          label={`${exercise.name} options`}
          className="-ml-3"
          onPress={() => openSheet({ kind: 'lift-menu', liftId })}
        />
      </View>
      {open && (
        <LiftSets
          lift={lift}
          gym={gym}
          lastTime={lastTime}
          records={records}
          latestSetId={latestSetId}
        />
      )}
      {!open && latestSetId && (
        <AfterSet
          lift={lift}
          setId={latestSetId}
          record={records.get(latestSetId)}
        />
      )}
    </View>
  );
});
