import { StackActions, useNavigation } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { showToast } from '../services/feedback';
import { findReferralCodeInLink } from '../utils/referralCode';

type PendingCodeState = [code: string | undefined, setCode: (code: string | undefined) => void];

const PendingCodeContext = createContext<PendingCodeState>([undefined, () => undefined]);

/** Holds the code of a botija://seller/CODE link until it is opened, also across a sign-in. */
export function SellerLinkProvider({ children }: { children: ReactNode }): ReactNode {
  const pendingCodeState = useState<string>();
  const [, setPendingCode] = pendingCodeState;

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const code = findReferralCodeInLink(url ?? '');
      if (code) setPendingCode(code);
    }

    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [setPendingCode]);

  return <PendingCodeContext value={pendingCodeState}>{children}</PendingCodeContext>;
}

/** Opens each link once. Call it above the signed-in navigator, whose effects then run first. */
export function useSellerLinks(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const [code, setPendingCode] = use(PendingCodeContext);

  useEffect(() => {
    if (!code) return;
    setPendingCode(undefined);
    if (role === 'buyer') navigation.dispatch(StackActions.push('ReferralCode', { code }));
    else showToast('info', t('referral.buyersOnly'));
  }, [code, setPendingCode, role, navigation, t]);
}
