import { View } from 'react-native';
import { AddSetButton } from '@/features/session/components/add-set-button';
import { AdjustmentBanner } from '@/features/session/components/adjustment-banner';
import { EffortPrompt } from '@/features/session/components/effort-prompt';
import { RecordNote } from '@/features/session/components/record-note';
import { useLiftPast } from '@/features/session/hooks/use-lift-past';
import { setsLeft } from '@/features/session/next-set';
import type { SessionLift } from '@/features/session/session.repository';
import { liveOf, setRows } from '@/features/session/set-rows';

interface AfterSetProps {
  lift: SessionLift;
  /** Shown in its superset partner's card, so it names its own lift. */
  away?: boolean;
}

/** A card folds as its set is logged, but that set can still be rated or followed by a drop set. */
export function AfterSet({ lift, away }: AfterSetProps) {
  const { records } = useLiftPast(lift);
  const live = liveOf(lift);
  const row = setRows(lift, [], live).find(
    ({ id }) => id === lift.sets.at(-1)?.id
  );
  if (!row?.logged || lift.skipped) return null;

  const record = records.get(row.id);
  const adjustment = live.adjustments.find(({ cause }) => cause.id === row.id);
  const finished = setsLeft(lift).length === 0;
  return (
    <View className={away ? 'gap-1' : 'gap-1 px-2 pb-1'}>
      {finished && !away && <AddSetButton lift={lift} />}
      {record && (
        <RecordNote
          text={away ? `${lift.exercise.name}. ${record}` : record}
          className="px-1"
        />
      )}
      {row.kind === 'working' && (
        <EffortPrompt
          set={row.logged}
          name={away ? lift.exercise.name : row.name.toLowerCase()}
        />
      )}
      {adjustment && !finished && <AdjustmentBanner adjustment={adjustment} />}
    </View>
  );
}
