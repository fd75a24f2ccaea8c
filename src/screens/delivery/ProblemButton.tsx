import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { callPhone } from '../../features/orders/ContactButtons';
import { SupportLink } from '../../features/support/SupportLink';
import { MapButton } from '../../features/tracking/MapButton';
import type { Order } from '../../services/api/schema';
import { getFirstName } from '../../utils/names';

interface ProblemButtonProps {
  orderId: string;
  buyer: NonNullable<Order['buyer']>;
}

export function ProblemButton(props: ProblemButtonProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <MapButton
        icon="help-circle-outline"
        label={t('delivery.problem.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isFocused && <ProblemSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ProblemSheet({
  orderId,
  buyer,
  onClose,
}: ProblemButtonProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openCancellation(): void {
    onClose();
    navigation.navigate('CancelDelivery', { orderId });
  }

  return (
    <Sheet
      title={t('delivery.problem.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('delivery.problem.call', { name: getFirstName(buyer.name) })}
            icon="call"
            onPress={() => callPhone(buyer.phone)}
          />
          <Button
            label={t('delivery.problem.cancel')}
            variant="destructiveOutline"
            onPress={openCancellation}
          />
          <SupportLink />
        </>
      }
    >
      <Text color="textMuted">{t('delivery.problem.message')}</Text>
    </Sheet>
  );
}
