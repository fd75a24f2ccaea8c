import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { RadioList } from '../../components/RadioList';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../config/routes';
import { DiscardGuard } from '../../features/forms/DiscardGuard';
import { createOptionalTextSchema } from '../../features/forms/fieldSchemas';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useCancelOrder } from '../../hooks/queries/orderActions';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { SellerCancelReason } from '../../services/api/schema';
import { useReturnWhenEnded } from './useReturnWhenEnded';

const MAX_NOTE_LENGTH = 300;
const REASONS: SellerCancelReason[] = [
  'buyer_absent',
  'address_not_found',
  'buyer_request',
  'no_empty_container',
  'payment_failed',
  'out_of_stock',
  'vehicle_problem',
  'other',
];

interface CancelValues {
  reason: SellerCancelReason;
  note: string;
}

function createCancelSchema(t: TFunction): z.ZodType<CancelValues, CancelValues> {
  return z
    .object({ reason: z.enum(REASONS), note: createOptionalTextSchema(t, MAX_NOTE_LENGTH) })
    .refine(({ reason, note }) => reason !== 'other' || note !== '', {
      path: ['note'],
      message: t('common.validation.required'),
    });
}

export function CancelDeliveryScreen({ route }: ScreenProps<'CancelDelivery'>): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const cancelOrder = useCancelOrder(route.params.orderId);
  const { control, setValue, handleSubmit } = useForm({
    resolver: zodResolver(createCancelSchema(t)),
    defaultValues: { note: '' },
  });
  const [reason, note] = useWatch({ control, name: ['reason', 'note'] });
  const needsNote = reason === 'other';
  useReturnWhenEnded(route.params.orderId);

  const submitCancellation = handleSubmit((values) =>
    cancelOrder.mutate(needsNote ? values : { reason }),
  );

  return (
    <Screen title={t('delivery.cancel.title')}>
      <ScreenScroll
        footer={
          <Button
            label={t('delivery.cancel.confirm')}
            variant="destructive"
            isDisabled={!reason || !isConnected}
            isLoading={cancelOrder.isPending}
            onPress={submitCancellation}
          />
        }
      >
        <View>
          <Text role="heading" variant="headline">
            {t('delivery.cancel.question')}
          </Text>
          <Text color="textMuted">{t('delivery.cancel.consequence')}</Text>
        </View>
        <RadioList
          label={t('delivery.cancel.question')}
          options={REASONS.map((value) => ({ value, label: t(`delivery.cancelReasons.${value}`) }))}
          value={reason}
          onChange={(value) => setValue('reason', value)}
        />
        {needsNote && (
          <FormField
            control={control}
            name="note"
            label={t('delivery.cancel.note')}
            maxLength={MAX_NOTE_LENGTH}
            multiline
            autoFocus
          />
        )}
      </ScreenScroll>
      <DiscardGuard hasChanges={needsNote && note !== ''} />
    </Screen>
  );
}
