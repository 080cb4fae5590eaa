import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { FREE_HISTORY_DAYS, PAID_FEATURES } from '@/features/tier/tier.policy';
import { useUpgradePrompt } from '@/features/tier/upgrade-prompt.store';

const close = () => useUpgradePrompt.setState({ feature: null });

export function UpgradeSheet() {
  const { feature } = useUpgradePrompt();

  return (
    <Sheet
      open={feature !== null}
      onClose={close}
      title="Upgrade to Pro"
      footer={<Button label="Not now" variant="secondary" onPress={close} />}
    >
      <View className="gap-3">
        {Object.entries(PAID_FEATURES).map(([key, label]) => (
          <View key={key} className="flex-row items-center gap-3">
            <Icon
              as={Check}
              size={18}
              tone={key === feature ? 'primary' : 'muted'}
            />
            <Text
              variant={key === feature ? 'strong' : 'body'}
              tone={key === feature ? 'primary' : 'default'}
              className="flex-1"
            >
              {label}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="label" tone="muted">
        Free keeps the whole logger, every template, one program or routine of
        your own, {FREE_HISTORY_DAYS} days of history and unlimited export.
        Nothing is ever deleted.
      </Text>
    </Sheet>
  );
}
