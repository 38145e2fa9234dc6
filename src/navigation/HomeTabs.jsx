import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { EmergencyDialog } from '../components/trip/EmergencyDialog';
import { Icon } from '../components/ui';
import { useActiveTrip } from '../hooks/useActiveTrip';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { UpcomingScreen } from '../screens/home/UpcomingScreen';
import { NetworkScreen } from '../screens/network/NetworkScreen';
import { OfferRideScreen } from '../screens/offer/OfferRideScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { selectRoleView } from '../store/slices/session';
import { selectSos } from '../store/slices/sos';
import { TYPOGRAPHY, usePalette } from '../theme';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;

// The route stays mounted, so switching role keeps a half-filled offer.
const HIDDEN_TAB_OPTIONS = { tabBarButton: () => null, tabBarItemStyle: { display: 'none' } };

const TABS = [
  { name: 'Home', title: 'Home', icon: 'map-search', component: HomeScreen },
  { name: 'Upcoming', title: 'Upcoming', icon: 'calendar-clock', component: UpcomingScreen },
  {
    name: 'OfferRide',
    title: 'Offer ride',
    icon: 'steering',
    component: OfferRideScreen,
    isPilotOnly: true,
  },
  { name: 'History', title: 'History', icon: 'history', component: HistoryScreen },
  { name: 'Network', title: 'Network', icon: 'account-group', component: NetworkScreen },
  { name: 'Profile', title: 'Profile', icon: 'account-circle', component: ProfileScreen },
];

export function HomeTabs() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const isPilotView = useSelector(selectRoleView) === 'pilot';
  const sos = useSelector(selectSos);
  useActiveTrip();

  return (
    <>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: palette.secondary,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: TYPOGRAPHY.tab,
          tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        }}
      >
        {TABS.map(({ name, title, icon, component, isPilotOnly }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title,
              ...(isPilotOnly && !isPilotView && HIDDEN_TAB_OPTIONS),
              tabBarIcon: ({ focused }) => (
                <Icon name={icon} size={24} tone={focused ? 'gold' : 'secondary'} />
              ),
            }}
          />
        ))}
      </Tab.Navigator>
      {sos && <EmergencyDialog sos={sos} />}
    </>
  );
}
