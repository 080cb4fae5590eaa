import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Settings from 'lucide-react-native/icons/settings';
import TrendingUp from 'lucide-react-native/icons/trending-up';

/** What the tab bar and the sidebar both show. */
export const TABS = [
  { route: 'index', path: '/', label: 'Today', icon: Dumbbell },
  {
    route: 'recovery',
    path: '/recovery',
    label: 'Recovery',
    icon: PersonStanding
  },
  { route: 'progress', path: '/progress', label: 'Progress', icon: TrendingUp },
  { route: 'plan', path: '/plan', label: 'Plan', icon: CalendarDays },
  { route: 'settings', path: '/settings', label: 'Settings', icon: Settings }
];
