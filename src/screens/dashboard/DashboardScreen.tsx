import type { ReactNode } from 'react';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { NotificationBell } from '../../features/notifications/NotificationBell';
import { ReferralCodeCard } from '../../features/referral/ReferralCodeCard';
import { QueryContent } from '../../features/screen/QueryContent';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useSellerProfile } from '../../hooks/queries/sellerProfile';
import { useServices } from '../../hooks/useServices';
import { ActiveDeliveryCard } from './ActiveDeliveryCard';
import { AvailabilityCard } from './AvailabilityCard';
import { DaySummaryCard } from './DaySummaryCard';
import { Greeting } from './Greeting';
import { LatestDeliveries } from './LatestDeliveries';
import { OnlineWarnings } from './OnlineWarnings';
import { StockHint } from './StockHint';

export function DashboardScreen(): ReactNode {
  const { queryClient } = useServices();
  const profileQuery = useSellerProfile();

  return (
    <Screen leading={<Greeting />} action={<NotificationBell />}>
      <QueryContent query={profileQuery} skeleton={<DashboardSkeleton />}>
        {(profile) => (
          <ScreenScroll onRefresh={() => queryClient.invalidateQueries()}>
            <AvailabilityCard profile={profile} />
            <ActiveDeliveryCard />
            {profile.online && <OnlineWarnings />}
            <DaySummaryCard profile={profile} />
            <StockHint />
            {profile.referralCode !== null && <ReferralCodeCard code={profile.referralCode} />}
            <LatestDeliveries />
          </ScreenScroll>
        )}
      </QueryContent>
    </Screen>
  );
}

function DashboardSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="h-24 rounded-sheet" />
      <SkeletonBlock className="h-44 rounded-card" />
      <SkeletonBlock className="h-20 rounded-card" />
      <SkeletonBlock className="h-24 rounded-card" />
    </Skeleton>
  );
}
