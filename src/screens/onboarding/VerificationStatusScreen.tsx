import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import type { IllustrationProps } from '../../components/Illustration';
import { Notice } from '../../components/Notice';
import { RowsSkeleton, SkeletonBlock } from '../../components/Skeleton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { ReferralCodeCard } from '../../features/referral/ReferralCodeCard';
import { QueryContent } from '../../features/screen/QueryContent';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { SupportLink } from '../../features/support/SupportLink';
import { useSellerProfile } from '../../hooks/queries/sellerProfile';
import type { SellerProfile, VerificationStatus } from '../../services/api/schema';
import { useIsShortScreen } from '../../theme/screenSize';
import { NextStepButton } from './NextStepButton';
import { VerificationChecklist } from './VerificationChecklist';

const ILLUSTRATIONS: Record<VerificationStatus, IllustrationProps> = {
  draft: { artwork: 'scooter', tone: 'primary' },
  pending_review: { artwork: 'underReview', tone: 'warning' },
  approved: { artwork: 'approved', tone: 'success' },
  rejected: { artwork: 'rejected', tone: 'error' },
};

export function VerificationStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useSellerProfile();

  return (
    <Screen title={t('onboarding.status.title')}>
      <QueryContent query={query} skeleton={<StatusSkeleton />}>
        {(profile) => (
          <ScreenScroll
            footer={<NextStepButton verification={profile.verification} />}
            onRefresh={query.refetch}
          >
            <StatusContent profile={profile} />
          </ScreenScroll>
        )}
      </QueryContent>
    </Screen>
  );
}

function StatusContent({ profile }: { profile: SellerProfile }): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { verification, rejectReason, referralCode } = profile;
  const title = t(`onboarding.status.${verification}.title`);
  useAnnouncement(title);

  return (
    <>
      <EmptyState
        {...ILLUSTRATIONS[verification]}
        size={isShortScreen ? 96 : 132}
        title={title}
        message={t(`onboarding.status.${verification}.message`)}
      />
      {rejectReason !== null && (
        <Notice tone="error" title={t('onboarding.status.reason')} message={rejectReason} />
      )}
      {referralCode !== null && <ReferralCodeCard code={referralCode} />}
      <VerificationChecklist verification={verification} />
      <SupportLink />
    </>
  );
}

function StatusSkeleton(): ReactNode {
  return (
    <RowsSkeleton rowCount={3}>
      <SkeletonBlock className="mb-2 mt-8 h-32 w-32 self-center rounded-full" />
      <SkeletonBlock className="h-5 w-2/5 self-center rounded-full" />
      <SkeletonBlock className="mb-8 h-3.5 w-3/4 self-center rounded-full" />
    </RowsSkeleton>
  );
}
