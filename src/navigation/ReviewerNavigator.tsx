import type { ReactNode } from 'react';
import { AccountScreen } from '../screens/account/AccountScreen';
import { UnpaidBillsScreen } from '../screens/reviewer/UnpaidBillsScreen';
import { VerificationQueueScreen } from '../screens/reviewer/VerificationQueueScreen';
import { VerificationReviewScreen } from '../screens/reviewer/VerificationReviewScreen';
import { commonScreens } from './commonScreens';
import { SCREEN_OPTIONS, Stack, Tab } from './navigators';
import { renderTabBar } from './TabBar';

export function ReviewerNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={ReviewerTabs} />
      <Stack.Screen name="VerificationReview" component={VerificationReviewScreen} />
      {commonScreens}
    </Stack.Navigator>
  );
}

function ReviewerTabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen name="Verifications" component={VerificationQueueScreen} />
      <Tab.Screen name="UnpaidBills" component={UnpaidBillsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
