import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSellerProfile } from '../../hooks/queries/sellerProfile';

/** Opens onboarding above the tabs, once a launch or sign-in, until the seller first submits it. */
export function useOnboardingRedirect(): void {
  const navigation = useNavigation();
  const isDraft = useSellerProfile().data?.verification === 'draft';
  const openOnboarding = useEffectEvent(() => navigation.navigate('Onboarding'));

  useEffect(() => {
    if (isDraft) openOnboarding();
  }, [isDraft]);
}
