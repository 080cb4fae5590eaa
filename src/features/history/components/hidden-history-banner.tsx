import Lock from 'lucide-react-native/icons/lock';

import { Banner } from '@/components/ui/banner';
import { useSomeHidden } from '@/features/history/hooks/use-some-hidden';
import { FREE_HISTORY_DAYS } from '@/features/tier/tier.policy';
import { showUpgrade } from '@/features/tier/upgrade-prompt.store';

export function HiddenHistoryBanner() {
  return (
    <Banner
      icon={Lock}
      title="Older sessions are kept"
      message={`The free plan shows ${FREE_HISTORY_DAYS} days. The rest stay on this device and still count toward your targets.`}
      action={{ label: 'See Pro', onPress: () => showUpgrade('history') }}
      className="mt-2"
    />
  );
}

/** The banner, if the tier hides any session. */
export function AnyHiddenHistory() {
  return useSomeHidden() ? <HiddenHistoryBanner /> : null;
}
