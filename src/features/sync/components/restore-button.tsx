import { router } from 'expo-router';

import { Button } from '@/components/ui/button';

/** Lets a new device take its plan and history from an account, in place of set-up. */
export function RestoreButton() {
  return (
    <Button
      label="Already use cloud sync?"
      variant="ghost"
      onPress={() => router.push('/sync')}
    />
  );
}
