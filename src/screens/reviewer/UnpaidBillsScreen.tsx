import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { BillBreakdown } from '../../features/billing/BillBreakdown';
import { BillRow } from '../../features/billing/BillRow';
import { ContactButtons } from '../../features/orders/ContactButtons';
import { useUnpaidBills } from '../../hooks/queries/unpaidBills';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { UnpaidBill } from '../../services/api/schema';
import { PaymentConfirmationSheet } from './PaymentConfirmationSheet';
import { QueueScreen } from './QueueScreen';

export function UnpaidBillsScreen(): ReactNode {
  const query = useUnpaidBills();
  const [selectedBill, setSelectedBill] = useState<UnpaidBill | null>(null);

  return (
    <>
      <QueueScreen
        name="unpaidBills"
        query={query}
        emptyArtwork="paid"
        getKey={({ id }) => id}
        renderCard={(bill) => (
          <UnpaidBillCard bill={bill} onConfirm={() => setSelectedBill(bill)} />
        )}
      />
      {selectedBill && (
        <PaymentConfirmationSheet bill={selectedBill} onClose={() => setSelectedBill(null)} />
      )}
    </>
  );
}

interface UnpaidBillCardProps {
  bill: UnpaidBill;
  onConfirm: () => void;
}

function UnpaidBillCard({ bill, onConfirm }: UnpaidBillCardProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="subtitle" className="flex-1">
          {bill.sellerName || t('common.deletedAccount')}
        </Text>
        <ContactButtons phone={bill.sellerPhone} />
      </View>
      <Divider />
      <BillRow bill={bill} />
      {bill.paidCents > 0 && <BillBreakdown bill={bill} />}
      <Button
        label={t('reviewer.payment.title')}
        icon="checkmark-circle-outline"
        variant="outline"
        size="small"
        isDisabled={!isConnected}
        onPress={onConfirm}
      />
    </Card>
  );
}
