import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import type { TabScreenProps } from '../../config/routes';
import { DeliveryAddressRow } from '../../features/addresses/DeliveryAddressRow';
import { CheckoutFooter } from '../../features/checkout/CheckoutFooter';
import { CheckoutPrompt } from '../../features/checkout/CheckoutPrompt';
import { PaymentFields } from '../../features/checkout/PaymentFields';
import { useCheckout, type Checkout } from '../../features/checkout/useCheckout';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { clearCart, setCart, useCartStore, type Cart } from '../../stores/cart';
import { useIsShortScreen } from '../../theme/screenSize';
import { CartLinesCard } from './CartLinesCard';
import { ClearCartButton } from './ClearCartButton';

export function CartScreen({ navigation }: TabScreenProps<'Cart'>): ReactNode {
  const { t } = useTranslation();
  const cart = useCartStore((state) => state.cart);

  return (
    <Screen title={t('cart.title')} action={cart && <ClearCartButton seller={cart.seller} />}>
      {cart ? (
        <CartCheckout key={cart.seller.id} cart={cart} />
      ) : (
        <ScreenScroll>
          <EmptyState
            artwork="emptyCart"
            title={t('cart.empty.title')}
            message={t('cart.empty.message')}
          >
            <Button label={t('cart.empty.action')} onPress={() => navigation.navigate('Home')} />
          </EmptyState>
        </ScreenScroll>
      )}
    </Screen>
  );
}

function CartCheckout({ cart }: { cart: Cart }): ReactNode {
  const isFocused = useIsFocused();
  const checkout = useCheckout({
    ...cart,
    onLinesChange: (lines) => setCart({ ...cart, lines }),
    onPlaced: clearCart,
  });

  return (
    <ScreenScroll footer={<CartFooter checkout={checkout} />} onRefresh={checkout.refreshSeller}>
      <CartLinesCard checkout={checkout} />
      <Card>
        <DeliveryAddressRow address={checkout.address} />
      </Card>
      <Card>
        <PaymentFields checkout={checkout} />
      </Card>
      {isFocused && <CheckoutPrompt checkout={checkout} />}
    </ScreenScroll>
  );
}

/** Also names the payment method on a short phone, where its card starts outside the viewport. */
function CartFooter({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const hasNotice = checkout.unavailability !== null || checkout.needsRetry;

  return (
    <>
      {isShortScreen && !hasNotice && (
        <Text variant="caption" color="textMuted" className="-mt-1 text-center">
          {t(`tracking.paymentDue.${checkout.paymentForm.payment.paymentMethod}`)}
        </Text>
      )}
      <CheckoutFooter checkout={checkout} />
    </>
  );
}
