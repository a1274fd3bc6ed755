import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';

import { RestoreFailedScreen } from '../features/auth/screens/RestoreFailedScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { CloseEventScreen } from '../features/events/screens/CloseEventScreen';
import { EventDetailScreen } from '../features/events/screens/EventDetailScreen';
import { RollerDetailScreen } from '../features/idlers/screens/RollerDetailScreen';
import { RollerLogFormScreen } from '../features/idlers/screens/RollerLogFormScreen';
import { ConveyorScreen } from '../features/inspections/screens/ConveyorScreen';
import { InspectionDetailScreen } from '../features/inspections/screens/InspectionDetailScreen';
import { InspectionReviewScreen } from '../features/inspections/screens/InspectionReviewScreen';
import { InspectionStepScreen } from '../features/inspections/screens/InspectionStepScreen';
import { QuestionListScreen } from '../features/inspections/screens/QuestionListScreen';
import { PhotoViewerScreen } from '../features/photos/screens/PhotoViewerScreen';
import { LabelScreen } from '../features/scanner/screens/LabelScreen';
import { ScannerScreen } from '../features/scanner/screens/ScannerScreen';
import { DataCollectionScreen } from '../features/settings/screens/DataCollectionScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { SessionContext, UserContext } from '../shared/session/contexts';
import { colors } from '../shared/theme';
import { useSessionStore } from '../store/useSessionStore';
import { HomeTabs } from './HomeTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.canvas },
};

export function RootNavigator() {
  const state = useSessionStore();
  if (state.status === 'restoring') return null;
  if (state.status === 'restoreFailed') return <RestoreFailedScreen />;
  if (state.status === 'signedOut') return <SignInScreen expiredUserId={state.expiredUserId} />;

  return (
    <SessionContext value={state.session}>
      <UserContext value={state.user}>
        <QueryClientProvider client={state.session.queryCache.client}>
          <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Home" component={HomeTabs} />
              <Stack.Screen name="InspectionStep" component={InspectionStepScreen} />
              <Stack.Screen name="QuestionList" component={QuestionListScreen} />
              <Stack.Screen name="InspectionReview" component={InspectionReviewScreen} />
              <Stack.Screen name="InspectionDetail" component={InspectionDetailScreen} />
              <Stack.Screen name="RollerDetail" component={RollerDetailScreen} />
              <Stack.Screen name="RollerLogForm" component={RollerLogFormScreen} />
              <Stack.Screen name="EventDetail" component={EventDetailScreen} />
              <Stack.Screen name="CloseEvent" component={CloseEventScreen} />
              <Stack.Screen
                name="PhotoViewer"
                component={PhotoViewerScreen}
                options={{ animation: 'fade' }}
              />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="DataCollection" component={DataCollectionScreen} />
              <Stack.Screen name="Scanner" component={ScannerScreen} />
              <Stack.Screen name="Label" component={LabelScreen} options={{ animation: 'none' }} />
              <Stack.Screen name="Conveyor" component={ConveyorScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </QueryClientProvider>
      </UserContext>
    </SessionContext>
  );
}
