import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { DetailList } from '../../components/DetailList';
import { FormField } from '../../components/FormField';
import { Sheet } from '../../components/Sheet';
import { useBillTexts } from '../../features/billing/useBillTexts';
import { createRequiredTextSchema } from '../../features/forms/fieldSchemas';
import { useConfirmPayment } from '../../hooks/queries/unpaidBills';
import { useIsConnected } from '../../hooks/useIsConnected';
import { getFailureCode } from '../../services/api/errors';
import type { UnpaidBill } from '../../services/api/schema';
import { showToast } from '../../services/feedback';

const MAX_PAYMENT_REF_LENGTH = 100;

interface PaymentConfirmationSheetProps {
  bill: UnpaidBill;
  onClose: () => void;
}

export function PaymentConfirmationSheet({
  bill,
  onClose,
}: PaymentConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const confirmPayment = useConfirmPayment(bill.id);
  const schema = z.object({ paymentRef: createRequiredTextSchema(t, MAX_PAYMENT_REF_LENGTH) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { paymentRef: '' } });

  const submitForm = form.handleSubmit((confirmation) =>
    confirmPayment.mutate(confirmation, {
      onSuccess() {
        showToast('success', t('reviewer.payment.confirmed'));
        onClose();
      },
      onError(error) {
        if (getFailureCode(error) !== 'VALIDATION_FAILED') return;
        const message = t('reviewer.payment.repeatedReference');
        form.setError('paymentRef', { message }, { shouldFocus: true });
      },
    }),
  );

  const submitButton = (
    <Button
      label={t('reviewer.payment.confirm')}
      variant="success"
      isLoading={confirmPayment.isPending}
      isDisabled={!isConnected}
      onPress={submitForm}
    />
  );

  return (
    <Sheet title={t('reviewer.payment.title')} footer={submitButton} onClose={onClose}>
      <ExpectedPayment bill={bill} />
      <FormField
        control={form.control}
        name="paymentRef"
        label={t('reviewer.payment.reference')}
        hint={t('reviewer.payment.hint')}
        placeholder="E12345678…"
        icon="receipt-outline"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Sheet>
  );
}

/** What the reviewer looks for on the bank statement. */
function ExpectedPayment({ bill }: { bill: UnpaidBill }): ReactNode {
  const { t } = useTranslation();
  const { month, amount } = useBillTexts(bill);
  return (
    <DetailList
      rows={[
        {
          label: t('reviewer.payment.seller'),
          value: bill.sellerName || t('common.deletedAccount'),
        },
        { label: t('billing.billName', { month }), value: amount },
        { label: t('reviewer.payment.txid'), value: bill.txid },
      ]}
    />
  );
}
