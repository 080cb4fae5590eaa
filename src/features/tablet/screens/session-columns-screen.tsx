import { useWindowDimensions, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets
} from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/screen';
import { ProgressPanel } from '@/features/progress/components/progress-panel';
import { RecoveryPanel } from '@/features/recovery/components/recovery-panel';
import { SessionScreen } from '@/features/session/screens/session-screen';
import { useWideLayout } from '@/theme/use-wide-layout.hook';

const THREE_COLUMNS_FROM = 1100;
const COLUMN = 'flex-1 border-l border-border';

/** The session keeps its place in the tree at every width, so resizing loses nothing. */
export function SessionColumnsScreen() {
  const wide = useWideLayout();
  const three = useWindowDimensions().width >= THREE_COLUMNS_FROM;
  const insets = useSafeAreaInsets();

  return (
    <View
      className="flex-1 flex-row bg-background"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <SafeAreaInsetsContext value={{ ...insets, left: 0, right: 0 }}>
        <View className="flex-1">
          <SessionScreen />
        </View>
        {wide && (
          <View className={three ? 'flex-[2] flex-row' : 'flex-1'}>
            <View className={COLUMN}>
              <Screen title="Recovery">
                <RecoveryPanel />
              </Screen>
            </View>
            <View className={three ? COLUMN : `${COLUMN} border-t`}>
              <Screen title="Progress">
                <ProgressPanel />
              </Screen>
            </View>
          </View>
        )}
      </SafeAreaInsetsContext>
    </View>
  );
}
