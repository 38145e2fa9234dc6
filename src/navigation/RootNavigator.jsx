import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Portal } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { LoadingPage } from '../components/layout/LoadingPage';
import { useServices } from '../hooks/useServices';
import { useGetProfileQuery } from '../store/api/account';
import { selectIsSessionRestored } from '../store/slices/device';
import { selectUserId } from '../store/slices/session';
import { usePalette } from '../theme';
import { buildNavigationTheme } from '../theme/libraryThemes';
import { selectRoutes } from './routes';

const Stack = createNativeStackNavigator();

const LINK_CONFIG = { initialRouteName: 'Tabs', screens: { Payment: 'payment/:bookingId' } };

function SessionNavigator({ userId }) {
  const { linkPrefixes, splashScreen } = useServices();
  const { data: profile, isLoading } = useGetProfileQuery(undefined, { skip: !userId });
  const palette = usePalette();

  // The container resolves a launch link once, so the member routes must exist when it mounts.
  if (isLoading) return <LoadingPage />;
  return (
    <NavigationContainer
      theme={buildNavigationTheme(palette)}
      linking={{ enabled: linkPrefixes.length > 0, prefixes: linkPrefixes, config: LINK_CONFIG }}
      onReady={() => splashScreen.hide()}
    >
      <Portal.Host>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
          {Object.entries(selectRoutes(userId, profile)).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </Portal.Host>
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const isSessionRestored = useSelector(selectIsSessionRestored);
  const userId = useSelector(selectUserId);
  // The key discards every screen's local state when the user changes.
  return isSessionRestored ? <SessionNavigator key={userId} userId={userId} /> : null;
}
