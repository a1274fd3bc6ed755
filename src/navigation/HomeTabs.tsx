import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { EventsScreen } from '../features/events/screens/EventsScreen';
import { FixedHomeHeader, HomeTabLayout } from '../features/home/components/HomeTabLayout';
import { NoSiteScreen } from '../features/home/screens/NoSiteScreen';
import { IdlersScreen } from '../features/idlers/screens/IdlersScreen';
import { InspectScreen } from '../features/inspections/screens/InspectScreen';
import { useOpenPendingLink } from '../features/scanner/hooks/useIncomingLinks';
import { useSelectedSite } from '../shared/hooks/useSites';
import { useCaptureRecovery } from '../shared/photos/usePhotos';
import { useCurrentUser } from '../shared/session/contexts';
import type { HomeTabParamList } from './routes';

const Tab = createBottomTabNavigator<HomeTabParamList>();

export function HomeTabs() {
  const { role } = useCurrentUser();
  const site = useSelectedSite();
  useCaptureRecovery();
  useOpenPendingLink();
  if (!site) return <NoSiteScreen />;

  // Each tab is keyed by site, so that filters and scroll positions do not carry over.
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={({ state, navigation }) => (
        <FixedHomeHeader
          tabs={{
            names: state.routeNames as (keyof HomeTabParamList)[],
            selectedName: state.routeNames[state.index],
            onSelect: (name) => navigation.navigate(name),
          }}
        />
      )}
      screenLayout={({ children }) => <HomeTabLayout>{children}</HomeTabLayout>}
    >
      <Tab.Screen name="Inspect">{() => <InspectScreen key={site.id} site={site} />}</Tab.Screen>
      <Tab.Screen name="Idlers">{() => <IdlersScreen key={site.id} site={site} />}</Tab.Screen>
      {role === 'planner' && (
        <Tab.Screen name="Events">{() => <EventsScreen key={site.id} site={site} />}</Tab.Screen>
      )}
    </Tab.Navigator>
  );
}
