import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsSkeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../config/routes';
import { QueryPlaceholder } from '../../features/screen/QueryContent';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useSellerProfile } from '../../hooks/queries/sellerProfile';
import { OnboardingSteps } from './OnboardingSteps';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const { t } = useTranslation();
  const query = useSellerProfile();
  const verification = query.data?.verification;
  const isSubmitted = verification === 'pending_review' || verification === 'approved';

  // Following the profile, not the mutation, also covers a submission whose response was lost.
  useEffect(() => {
    if (isSubmitted) navigation.popTo('VerificationStatus');
  }, [isSubmitted, navigation]);

  if (query.data) return <OnboardingSteps profile={query.data} />;
  return (
    <Screen title={t('onboarding.details.title')}>
      <ScreenScroll>
        <QueryPlaceholder query={query} skeleton={<RowsSkeleton rowCount={4} />} />
      </ScreenScroll>
    </Screen>
  );
}
