import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Divider';
import { Sheet } from '../../components/Sheet';
import { selectAddress } from '../../hooks/queries/addresses';
import type { NearbySeller, Order } from '../../services/api/schema';
import type { OrderLine } from '../../stores/cart';
import { getFirstName } from '../../utils/names';
import { DeliveryAddressRow } from '../addresses/DeliveryAddressRow';
import { OfflineBanner } from '../screen/OfflineBanner';
import { CheckoutFooter } from './CheckoutFooter';
import { CheckoutPrompt } from './CheckoutPrompt';
import { PaymentFields } from './PaymentFields';
import { MoreProductChips, QuickOrderLines } from './QuickOrderItems';
import { SellerArrivalLine } from './SellerArrivalLine';
import { useCheckout } from './useCheckout';

interface QuickOrderSheetProps {
  seller: NearbySeller;
  /** The first holds the item on the seller's card. */
  initialLines: OrderLine[];
  /** An order that failed, whose address and payment are repeated. */
  previousOrder?: Order;
  /** Shown above the lines. */
  notice?: ReactNode;
  onClose: () => void;
}

/** Orders without the cart. It keeps the buyer's choices while another screen is on top. */
export function QuickOrderSheet({
  seller,
  initialLines,
  previousOrder,
  notice,
  onClose,
}: QuickOrderSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [lines, setLines] = useState(initialLines);
  const checkout = useCheckout({
    seller,
    lines,
    initialPayment: previousOrder,
    onLinesChange: setLines,
    onPlaced: onClose,
  });
  useOrderAddressSelection(previousOrder);

  function openStore(): void {
    onClose();
    navigation.navigate('Store', { sellerId: seller.id });
  }

  if (!isFocused) return null;

  return (
    <>
      <Sheet
        title={t('checkout.sheet.title', { name: getFirstName(seller.name) })}
        subtitle={<SellerArrivalLine seller={checkout.sellerDetail ?? seller} isCountHidden />}
        footer={
          <>
            <OfflineBanner />
            <CheckoutFooter checkout={checkout} onLeave={onClose} />
          </>
        }
        // Only the sheet reports a failure, so it stays open until the response.
        onClose={checkout.isSending ? undefined : onClose}
      >
        {notice}
        <QuickOrderLines checkout={checkout} />
        <MoreProductChips checkout={checkout} onOpenStore={openStore} />
        <Divider />
        <DeliveryAddressRow address={checkout.address} />
        <Divider />
        <PaymentFields checkout={checkout} />
      </Sheet>
      <CheckoutPrompt checkout={checkout} onLeave={onClose} />
    </>
  );
}

/** Selects the order's address once, after which the buyer can pick another. */
function useOrderAddressSelection(order: Order | undefined): void {
  const address = order?.addressSnapshot;
  const addressId = address && 'id' in address ? address.id : null;

  useLayoutEffect(() => {
    if (addressId) selectAddress(addressId);
  }, [addressId]);
}
