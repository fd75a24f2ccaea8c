import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { FeeTerms } from '../../features/billing/FeeTerms';
import { OfflineBanner } from '../../features/screen/OfflineBanner';
import { useIsConnected } from '../../hooks/useIsConnected';

interface TermsSheetProps {
  isSubmitting: boolean;
  onAgree: () => void;
  onClose: () => void;
}

export function TermsSheet({ isSubmitting, onAgree, onClose }: TermsSheetProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();

  const submitButton = (
    <Button
      label={t('onboarding.terms.submit')}
      isLoading={isSubmitting}
      isDisabled={!isConnected}
      onPress={onAgree}
    />
  );

  return (
    <Sheet title={t('onboarding.terms.title')} footer={submitButton} onClose={onClose}>
      <OfflineBanner />
      <FeeTerms />
      <ListRow
        icon="eye-off"
        tone="primary"
        title={t('onboarding.terms.privacyTitle')}
        subtitle={t('onboarding.terms.privacyMessage')}
      />
    </Sheet>
  );
}
