import type { Gym } from '@/catalog/gym.types';
import { DemoSheet } from '@/features/exercises/components/demo-sheet';
import { SwapSheet } from '@/features/exercises/components/swap-sheet';
import { RestSheet } from '@/features/rest-timer/components/rest-sheet';
import { LiftMenu } from '@/features/session/components/lift-menu';
import { NoteSheet } from '@/features/session/components/note-sheet';
import {
  SetKindMenu,
  SetSheets
} from '@/features/session/components/set-sheets';
import { StartingWeightSheet } from '@/features/session/components/starting-weight-sheet';
import { useExerciseNote } from '@/features/session/hooks/use-exercise-note';
import { useLiftActions } from '@/features/session/hooks/use-lift-actions';
import {
  closeSheet,
  type SessionSheet
} from '@/features/session/session-view.store';
import type { SessionLift } from '@/features/session/session.repository';

interface LiftSheetsProps {
  sheet: Extract<SessionSheet, { liftId: string }>;
  open: boolean;
  lift: SessionLift;
  nextLift: SessionLift | undefined;
  gym: Gym;
}

export function LiftSheets({
  sheet,
  open,
  lift,
  nextLift,
  gym
}: LiftSheetsProps) {
  const { exercise, plan } = lift;
  const actions = useLiftActions(lift);
  const { note, save } = useExerciseNote(exercise.id);
  const shown = { open, onClose: closeSheet };

  switch (sheet.kind) {
    case 'lift-menu':
      return (
        <LiftMenu
          {...shown}
          lift={lift}
          nextLift={nextLift}
          hasNote={note !== ''}
        />
      );
    case 'demo':
      return <DemoSheet {...shown} exercise={exercise} />;
    case 'swap':
      return (
        <SwapSheet
          {...shown}
          exercise={exercise}
          gymId={gym.id}
          onPick={actions.swap}
        />
      );
    case 'rest':
      return (
        <RestSheet
          {...shown}
          liftName={exercise.name}
          length={actions.restSeconds}
          onShiftLength={actions.shiftRest}
        />
      );
    case 'note':
      return (
        <NoteSheet
          {...shown}
          title="Note"
          subtitle={exercise.name}
          hint="It shows every time you do this lift: seat height, grip, a cue."
          notes={note}
          onSave={({ notes }) => save(notes)}
        />
      );
    case 'starting-weight':
      return (
        plan && (
          <StartingWeightSheet
            {...shown}
            exercise={exercise}
            plan={plan}
            onSave={actions.startAt}
          />
        )
      );
    case 'set-kind':
      return <SetKindMenu {...shown} lift={lift} />;
    default:
      return (
        <SetSheets
          key={sheet.setId}
          {...shown}
          lift={lift}
          kind={sheet.kind}
          setId={sheet.setId}
        />
      );
  }
}
