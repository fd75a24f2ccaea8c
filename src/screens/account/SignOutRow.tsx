import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useSignOut } from '../../hooks/queries/auth';
import { useOpenOrders } from '../../hooks/queries/orders';
import { useDiscardUnsentProof, useHasUnsentProof } from '../../hooks/queries/unsentProof';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { isOrderActive } from '../../services/api/orderStatus';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { role } = useCurrentUser();
  const signOut = useSignOut();
  const hasUnsentProof = useHasUnsentProof();
  const discardUnsentProof = useDiscardUnsentProof();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    if (hasUnsentProof) void discardUnsentProof();
    signOut();
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title={t('account.signOut.action')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && isFocused && (
        <ConfirmDialog
          title={t('account.signOut.title')}
          message={t(
            role === 'seller' ? 'account.signOut.sellerMessage' : 'account.signOut.message',
          )}
          confirmLabel={t('account.signOut.action')}
          isDestructive={hasUnsentProof}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        >
          {role === 'seller' && <DeliveryWarning hasUnsentProof={hasUnsentProof} />}
        </ConfirmDialog>
      )}
    </>
  );
}

function DeliveryWarning({ hasUnsentProof }: { hasUnsentProof: boolean }): ReactNode {
  const { t } = useTranslation();
  const { data: openOrders = [] } = useOpenOrders();

  if (hasUnsentProof) return <Notice tone="error" message={t('account.signOut.unsentProof')} />;
  if (!openOrders.some(isOrderActive)) return null;
  return <Notice tone="warning" message={t('account.signOut.activeDelivery')} />;
}
