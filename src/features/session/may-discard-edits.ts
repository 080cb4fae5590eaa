import { confirm } from '@/components/ui/confirm';

export function mayDiscardEdits(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true
  });
}
