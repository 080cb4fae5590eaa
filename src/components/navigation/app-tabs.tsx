import { Tabs } from 'expo-router';
import { Sidebar } from '@/components/navigation/sidebar';
import { TabBar } from '@/components/navigation/tab-bar';
import { useWideLayout } from '@/theme/use-wide-layout.hook';

export function AppTabs() {
  const wide = useWideLayout();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarPosition: wide ? 'left' : 'bottom'
      }}
      tabBar={props => (wide ? <Sidebar {...props} /> : <TabBar {...props} />)}
    />
  );
}
