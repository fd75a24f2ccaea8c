import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSelectedAddress } from '../../hooks/queries/addresses';
import { useOpenOrders } from '../../hooks/queries/orders';
import { useSellerDetail } from '../../hooks/queries/sellerDetail';
import type { FailureCode } from '../../services/api/errors';
import type { Address, Order, SellerDetail } from '../../services/api/schema';
import { playTapHaptic } from '../../services/feedback';
import type { Cart, LineItem, OrderLine, SellerIdentity } from '../../stores/cart';
import { releaseIdempotencyKey } from '../../stores/idempotencyKeys';
import { checkOrder, type OrderCheck } from './checkOrder';
import { buildOrderInput } from './orderInput';
import { acceptChanges, hasChanges, setQty } from './orderLines';
import { useOrderAttempt } from './useOrderAttempt';
import { usePaymentForm, type Payment, type PaymentForm } from './usePaymentForm';

type Prompt = 'catalogChanges' | 'secondOrder' | 'openOrderLimit' | 'offline' | 'busy';

const REFUSAL_PROMPTS: Partial<Record<FailureCode, Prompt>> = {
  PRICE_CHANGED: 'catalogChanges',
  INSUFFICIENT_STOCK: 'catalogChanges',
  OPEN_ORDER_LIMIT_REACHED: 'openOrderLimit',
  SELLER_OFFLINE: 'offline',
  SELLER_BUSY: 'busy',
};

interface CheckoutOptions extends Cart {
  initialPayment?: Payment;
  onLinesChange: (lines: OrderLine[]) => void;
  onPlaced: () => void;
}

export interface Checkout extends OrderCheck {
  seller: SellerIdentity;
  /** Undefined until it has loaded, which an order does not wait for. */
  sellerDetail: SellerDetail | undefined;
  address: Address | undefined;
  paymentForm: PaymentForm;
  /** The buyer's newest order in progress. */
  openOrder: Order | undefined;
  prompt: Prompt | undefined;
  isSending: boolean;
  /** The order was sent and got no definite answer. */
  needsRetry: boolean;
  changeLines: (lines: OrderLine[]) => void;
  changeQty: (item: LineItem, qty: number) => void;
  refreshSeller: () => Promise<unknown>;
  placeOrder: () => void;
  confirmCatalogChanges: () => void;
  confirmSecondOrder: () => void;
  dismissPrompt: () => void;
}

/** The steps from a seller's lines to a placed order, for the quick-order sheet and the cart. */
export function useCheckout(options: CheckoutOptions): Checkout {
  const { seller, lines, initialPayment, onLinesChange, onPlaced } = options;
  const navigation = useNavigation();
  const address = useSelectedAddress();
  const { data: openOrders = [] } = useOpenOrders();
  const openOrder = openOrders.at(-1);
  const [prompt, setPrompt] = useState<Prompt>();
  // The cart stays mounted, so a confirmation applies only to the open order that it named.
  const confirmedOpenOrderIdRef = useRef<string>(undefined);

  // A seller that was cached before this checkout opened can be older than its lines.
  const sellerQuery = useSellerDetail(seller.id);
  const currentCheck = checkOrder(lines, sellerQuery.isFetchedAfterMount ? sellerQuery : {});
  const paymentForm = usePaymentForm(currentCheck.subtotalCents, initialPayment);

  const { isSending, isUnconfirmed, sendOrder } = useOrderAttempt({
    input: address && buildOrderInput({ seller, lines }, address, paymentForm.payment),
    onPlaced(order) {
      onPlaced();
      navigation.navigate('OrderTracking', { orderId: order.id });
    },
    onFailure: (code) => setPrompt(REFUSAL_PROMPTS[code]),
  });

  function changeLines(newLines: OrderLine[]): void {
    if (isSending) return;
    playTapHaptic();
    onLinesChange(newLines);
  }

  function sendLines(acceptedLines: OrderLine[]): void {
    if (!address) return;
    sendOrder(buildOrderInput({ seller, lines: acceptedLines }, address, paymentForm.payment));
  }

  function showSecondOrderPrompt(): void {
    // An open order may be an equal one whose response was lost, and its key would return it instead
    // of a second order. An order that arrives during the prompt keeps its key.
    openOrders.forEach(releaseIdempotencyKey);
    setPrompt('secondOrder');
  }

  function submitLines(acceptedLines: OrderLine[]): void {
    setPrompt(undefined);
    paymentForm.validatePayment(() => {
      if (openOrder && openOrder.id !== confirmedOpenOrderIdRef.current) showSecondOrderPrompt();
      else sendLines(acceptedLines);
    });
  }

  // An unconfirmed order may itself be the open order, have made the seller busy or have taken the
  // stock. Its retry therefore skips every check, and the server decides.
  return {
    ...(isUnconfirmed ? checkOrder(lines, {}) : currentCheck),
    seller,
    sellerDetail: sellerQuery.data,
    address,
    paymentForm,
    openOrder,
    prompt,
    isSending,
    needsRetry: isUnconfirmed && !isSending,
    changeLines,
    changeQty: (item, qty) => changeLines(setQty(lines, item, qty)),
    refreshSeller: sellerQuery.refetch,
    placeOrder() {
      if (isUnconfirmed) sendLines(lines);
      else if (currentCheck.checkedLines.some(hasChanges)) setPrompt('catalogChanges');
      else submitLines(lines);
    },
    confirmCatalogChanges() {
      const acceptedLines = acceptChanges(currentCheck.checkedLines);
      onLinesChange(acceptedLines);
      submitLines(acceptedLines);
    },
    confirmSecondOrder() {
      confirmedOpenOrderIdRef.current = openOrder?.id;
      submitLines(lines);
    },
    dismissPrompt: () => setPrompt(undefined),
  };
}
