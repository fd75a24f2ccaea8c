import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useFormatters } from '../../i18n/formatters';
import { SellerUnavailableNotice } from './SellerUnavailable';
import type { Checkout } from './useCheckout';

interface CheckoutFooterProps {
  checkout: Checkout;
  /** Runs before Home opens with the other sellers. */
  onLeave?: () => void;
}

export function CheckoutFooter({ checkout, onLeave }: CheckoutFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isConnected = useIsConnected();
  const { seller, unavailability, isSending, needsRetry } = checkout;
  useAnnouncement(needsRetry ? t('checkout.unconfirmed.title') : undefined);

  if (unavailability) {
    return (
      <SellerUnavailableNotice reason={unavailability} sellerName={seller.name} onLeave={onLeave} />
    );
  }
  return (
    <>
      {needsRetry && (
        <Notice
          tone="error"
          icon="cloud-offline"
          title={t('checkout.unconfirmed.title')}
          message={t('checkout.unconfirmed.message')}
        />
      )}
      <Button
        label={t(needsRetry ? 'common.tryAgain' : 'checkout.placeOrder')}
        trailingLabel={formatMoney(checkout.subtotalCents)}
        isLoading={isSending}
        isDisabled={!isConnected || !checkout.address}
        onPress={checkout.placeOrder}
      />
    </>
  );
}
