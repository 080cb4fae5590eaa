import { Button } from '@/components/ui/button';
import { confirmDiscard } from '@/components/ui/confirm';
import { TextField } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { WhenFields } from '@/features/history/components/when-fields';
import { useDetailsForm } from '@/features/history/hooks/use-details-form';
import { useHistoryEdits } from '@/features/history/hooks/use-history-edits';
import { minutesOf } from '@/features/history/session-details.schema';
import type { Session } from '@/features/session/session.repository';

interface SessionDetailsSheetProps {
  session: Session;
  open: boolean;
  onClose: () => void;
}

export function SessionDetailsSheet({
  session,
  open,
  onClose
}: SessionDetailsSheetProps) {
  const { changeDetails } = useHistoryEdits();
  const { id, name, notes, startedAt } = session;
  const form = useDetailsForm(
    { name, notes, startedAt, minutes: minutesOf(session) },
    async details => {
      if (await changeDetails(id, details)) onClose();
    }
  );

  async function askToClose() {
    if (form.dirty && !(await confirmDiscard())) return;
    onClose();
    form.resetForm();
  }

  return (
    <Sheet
      open={open}
      onClose={askToClose}
      title="Edit session"
      subtitle="Move it to another date, and your targets follow."
      footer={
        <Button
          label="Save"
          loading={form.isSubmitting}
          onPress={() => void form.submitForm()}
        />
      }
    >
      <TextField
        label="Name"
        value={form.values.name}
        error={form.errors.name}
        onChangeText={form.handleChange('name')}
      />
      <WhenFields form={form} />
      <TextField
        multiline
        label="Notes"
        value={form.values.notes}
        error={form.errors.notes}
        onChangeText={form.handleChange('notes')}
      />
    </Sheet>
  );
}
