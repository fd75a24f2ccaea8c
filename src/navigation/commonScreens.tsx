import { AboutScreen } from '../screens/account/AboutScreen';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { GasSafetyScreen } from '../screens/account/GasSafetyScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { SignInMethodsScreen } from '../screens/account/SignInMethodsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { Stack } from './navigators';

/** The stack screens that every role has. */
export const commonScreens = (
  <Stack.Group>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="SignInMethods" component={SignInMethodsScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="GasSafety" component={GasSafetyScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
