import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { selectAddress } from '../../hooks/queries/addresses';
import type { CatalogItem, NearbySeller, Order } from '../../services/api/schema';
import type { LineItem, OrderLine } from '../../stores/cart';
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
  /** The gas item on the seller's card. */
  item: CatalogItem;
  /** An order that failed, whose address, payment and gas quantity are repeated. */
  previousOrder?: Order;
  onClose: () => void;
}

/** Orders without the cart. It keeps the buyer's choices while another screen is on top. */
export function QuickOrderSheet({
  seller,
  item,
  previousOrder,
  onClose,
}: QuickOrderSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const previousQty = previousOrder?.items.find(({ category }) => category === 'gas')?.qty;
  const [lines, setLines] = useState<OrderLine[]>([{ item, qty: previousQty ?? 1 }]);
  const checkout = useCheckout({
    seller,
    lines,
    initialPayment: previousOrder,
    onLinesChange: setLines,
    onPlaced: onClose,
  });
  const omitsPreviousItems = lines.length === 1 && (previousOrder?.items.length ?? 0) > 1;
  useOrderAddressSelection(previousOrder);

  function changeGas(gas: LineItem): void {
    checkout.changeLines(
      lines.map((line) =>
        line.item.category === 'gas' ? { item: gas, qty: Math.min(line.qty, gas.stock) } : line,
      ),
    );
  }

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
        // Only the sheet reports a failure and holds the Idempotency-Key for its retry.
        onClose={checkout.isSending ? undefined : onClose}
      >
        {omitsPreviousItems && (
          <Notice
            tone="info"
            icon="information-circle"
            message={t('checkout.sheet.onlyGasRepeated')}
          />
        )}
        <QuickOrderLines checkout={checkout} onGasChange={changeGas} />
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
