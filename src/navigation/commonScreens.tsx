import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { Stack } from './navigators';

/** The stack screens that every role has. */
export const commonScreens = (
  <Stack.Group>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
  </Stack.Group>
);
