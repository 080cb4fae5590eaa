import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Settings from 'lucide-react-native/icons/settings';
import TrendingUp from 'lucide-react-native/icons/trending-up';

const TABS = [
  { route: 'index', label: 'Today', icon: Dumbbell },
  { route: 'recovery', label: 'Recovery', icon: PersonStanding },
  { route: 'progress', label: 'Progress', icon: TrendingUp },
  { route: 'plan', label: 'Plan', icon: CalendarDays },
  { route: 'settings', label: 'Settings', icon: Settings }
];

/** What the tab bar and the sidebar both show. */
export function tabItems({ state, navigation }: BottomTabBarProps) {
  return TABS.map(({ route, label, icon }) => ({
    label,
    icon,
    selected: state.routes[state.index]?.name === route,
    onPress: () => {
      const target = state.routes.find(({ name }) => name === route)?.key;
      const event = navigation.emit({
        type: 'tabPress',
        target,
        canPreventDefault: true
      });
      if (!event.defaultPrevented) navigation.navigate(route);
    }
  }));
}
