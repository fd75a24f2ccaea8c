import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { setCart, useCartStore, type Cart } from '../../stores/cart';
import { getFirstName } from '../../utils/names';

interface ReplaceCartDialogProps {
  newCart: Cart;
  onReplaced?: () => void;
  onClose: () => void;
}

export function ReplaceCartDialog({
  newCart,
  onReplaced,
  onClose,
}: ReplaceCartDialogProps): ReactNode {
  const { t } = useTranslation();
  const currentSeller = useCartStore(({ cart }) => cart?.seller) ?? newCart.seller;
  const isSameSeller = currentSeller.id === newCart.seller.id;

  function replaceCart(): void {
    setCart(newCart);
    onClose();
    onReplaced?.();
  }

  return (
    <ConfirmDialog
      artwork="emptyCart"
      title={t('cart.replace.title')}
      message={t(isSameSeller ? 'cart.replace.sameSeller' : 'cart.replace.otherSeller', {
        currentName: getFirstName(currentSeller.name),
        newName: getFirstName(newCart.seller.name),
      })}
      confirmLabel={t('cart.replace.confirm')}
      cancelLabel={t('cart.keep')}
      onConfirm={replaceCart}
      onCancel={onClose}
    />
  );
}
