import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { EmptyState } from '@/components/ui/states';
import type { Program } from '@/db/schema/planning.schema';
import type { ProgramDay } from '@/engine/program.types';
import {
  useNextDay,
  usePrograms
} from '@/features/programs/hooks/use-programs';
import { describeDay } from '@/features/programs/program-format';

interface DayPickerSheetProps {
  open: boolean;
  onClose: () => void;
  onPick: (program: Program, day: ProgramDay) => void;
}

/** Any day of any program or routine, the active program's first. */
export function DayPickerSheet({ open, onClose, onPick }: DayPickerSheetProps) {
  const { data: all } = usePrograms();
  const { data: next } = useNextDay();
  const kept = (all ?? []).filter(({ archived }) => !archived);
  const isActive = ({ id }: Program) => Number(id === next?.program.id);
  const programs = kept
    .filter(({ kind }) => kind === 'program')
    .sort((a, b) => isActive(b) - isActive(a));
  const routines = kept.filter(({ kind }) => kind === 'routine');

  const rowsOf = (program: Program) =>
    program.days.map(day => (
      <ListRow
        key={day.id}
        title={program.kind === 'routine' ? program.name : day.name}
        subtitle={describeDay(day)}
        badge={day.id === next?.day.id && { label: 'Next', tone: 'primary' }}
        onPress={() => {
          onClose();
          onPick(program, day);
        }}
      />
    ));

  return (
    <Sheet open={open} onClose={onClose} title="Choose a day">
      {programs.map(program => (
        <Section key={program.id} title={program.name}>
          <ListCard>{rowsOf(program)}</ListCard>
        </Section>
      ))}
      {routines.length > 0 && (
        <Section title="Routines">
          <ListCard>{routines.flatMap(rowsOf)}</ListCard>
        </Section>
      )}
      {all && kept.length === 0 && (
        <EmptyState
          title="No days to choose from"
          message="Follow a template or build a program on the Plan tab."
        />
      )}
    </Sheet>
  );
}
