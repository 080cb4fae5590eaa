import type { IconGlyph } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon?: IconGlyph;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** False entries are left out, so `canSwap && {...}` works. */
  actions: readonly (SheetAction | false | null | undefined)[];
}

/** A menu. Choosing an action closes it, then runs the action. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps) {
  return (
    <Sheet contentClassName="gap-0 pt-0" {...sheet}>
      {actions.map(
        (action, index) =>
          action && (
            <ListRow
              key={index}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              destructive={action.destructive}
              disabled={action.disabled}
              trailing={null}
              onPress={() => {
                sheet.onClose();
                action.onPress();
              }}
            />
          )
      )}
    </Sheet>
  );
}
