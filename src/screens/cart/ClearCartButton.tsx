import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { TextButton } from '../../components/TextButton';
import { clearCart, type SellerIdentity } from '../../stores/cart';
import { getFirstName } from '../../utils/names';

export function ClearCartButton({ seller }: { seller: SellerIdentity }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <TextButton label={t('cart.clear.action')} onPress={() => setIsConfirming(true)} />
      {isFocused && isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('cart.clear.title')}
          message={t('cart.clear.message', { name: getFirstName(seller.name) })}
          confirmLabel={t('cart.clear.confirm')}
          cancelLabel={t('cart.keep')}
          onConfirm={clearCart}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
