import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useFormatters } from '../../i18n/formatters';
import { getFirstName } from '../../utils/names';
import { CatalogChangesDialog } from './CatalogChangesDialog';
import { SellerUnavailableDialog } from './SellerUnavailable';
import type { Checkout } from './useCheckout';

interface CheckoutPromptProps {
  checkout: Checkout;
  /** Runs before a dialog's action opens another tab. */
  onLeave?: () => void;
}

/** The dialog for the checkout's pending confirmation or refusal, if there is one. */
export function CheckoutPrompt({ checkout, onLeave }: CheckoutPromptProps): ReactNode {
  const { prompt, unavailability } = checkout;
  if (!prompt) return null;

  const reason = prompt === 'offline' || prompt === 'busy' ? prompt : unavailability;
  if (reason) {
    return (
      <SellerUnavailableDialog
        reason={reason}
        sellerName={checkout.seller.name}
        onLeave={onLeave}
        onClose={checkout.dismissPrompt}
      />
    );
  }
  if (prompt === 'catalogChanges') return <CatalogChangesDialog checkout={checkout} />;
  if (prompt === 'secondOrder') return <SecondOrderDialog checkout={checkout} />;
  return <OpenOrderLimitDialog checkout={checkout} onLeave={onLeave} />;
}

function SecondOrderDialog({ checkout }: CheckoutPromptProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  // The dialog stays open if that order ends, since the new order has not been sent yet.
  const [openOrder] = useState(checkout.openOrder);
  if (!openOrder) return null;

  return (
    <ConfirmDialog
      artwork="scooter"
      title={t('checkout.secondOrder.title')}
      message={t('checkout.secondOrder.message', {
        name: getFirstName(openOrder.seller.name),
        total: formatMoney(openOrder.subtotalCents),
      })}
      confirmLabel={t('checkout.secondOrder.confirm')}
      cancelLabel={t('common.notNow')}
      onConfirm={checkout.confirmSecondOrder}
      onCancel={checkout.dismissPrompt}
    />
  );
}

function OpenOrderLimitDialog({ checkout, onLeave }: CheckoutPromptProps): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();

  function openOrders(): void {
    checkout.dismissPrompt();
    onLeave?.();
    openTab('Orders');
  }

  return (
    <ConfirmDialog
      artwork="receipt"
      title={t('checkout.openOrderLimit.title')}
      message={t('errors.OPEN_ORDER_LIMIT_REACHED')}
      confirmLabel={t('checkout.openOrderLimit.confirm')}
      cancelLabel={t('common.notNow')}
      onConfirm={openOrders}
      onCancel={checkout.dismissPrompt}
    />
  );
}
