import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';

import { useAppLifecycle } from '../hooks/useAppLifecycle';
import ErrorBoundary from '../screens/crash/ErrorBoundary';
import { selectIsAppActive } from '../store/connectionSlice';
import { selectSessionStatus, selectUser } from '../store/sessionSlice';
import { colors } from '../theme';
import PrivacyCover from './PrivacyCover';
import { SCREENS_BY_SESSION_STATUS } from './screens';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};
const SCREEN_OPTIONS = { headerShown: false };

// A deletion request replaces every screen that follows the lock.
const selectRouteStatus = state => {
  const status = selectSessionStatus(state);
  return status !== 'locked' &&
    selectUser(state)?.status === 'deletionRequested'
    ? 'deletionRequested'
    : status;
};

const Routes = () => {
  useAppLifecycle();
  const status = useSelector(selectRouteStatus);
  const isAppActive = useSelector(selectIsAppActive);
  const screens = SCREENS_BY_SESSION_STATUS[status];

  // The key drops the whole history when the status changes, so Back can
  // neither dismiss the lock nor reach the previous holder's screens.
  return (
    <>
      {screens && (
        <ErrorBoundary key={status}>
          <NavigationContainer theme={NAVIGATION_THEME}>
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
              {Object.entries(screens).map(([name, component]) => (
                <Stack.Screen component={component} key={name} name={name} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </ErrorBoundary>
      )}
      {(!screens || !isAppActive) && <PrivacyCover />}
    </>
  );
};

export default Routes;
