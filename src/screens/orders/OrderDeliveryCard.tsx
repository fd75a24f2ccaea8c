import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { ContactButtons } from '../../features/orders/ContactButtons';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { Order } from '../../services/api/schema';
import { formatLocalityLine, formatStreetLine } from '../../utils/address';
import { joinDetails } from '../../utils/text';

/** The other party and the address. The server omits what the user's role may not see. */
export function OrderDeliveryCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionLabel label={t('orders.detail.delivery')} />
      <OtherPartyRow order={order} />
      <AddressRows address={order.addressSnapshot} />
    </Card>
  );
}

function OtherPartyRow({ order: { seller, buyer } }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const isBuyer = useCurrentUser().role === 'buyer';
  const party = isBuyer ? seller : buyer;
  if (!party) return null;

  const vehicle = seller.vehicle !== 'other' && t(`common.vehicles.${seller.vehicle}`);
  return (
    <ListRow
      icon="person"
      tone="info"
      title={party.name || t('common.deletedAccount')}
      subtitle={isBuyer ? joinDetails(vehicle, seller.vehiclePlate) : undefined}
      trailing={<ContactButtons phone={party.phone} />}
    />
  );
}

function AddressRows({ address }: { address: Order['addressSnapshot'] }): ReactNode {
  const { t } = useTranslation();
  const locality = formatLocalityLine(address);

  if (!('street' in address)) {
    return (
      <ListRow
        icon="location"
        tone="primary"
        title={locality}
        subtitle={t('orders.detail.hiddenAddress')}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="location"
        tone="primary"
        title={formatStreetLine(address)}
        subtitle={joinDetails(address.complement, locality)}
      />
      {address.deliveryInstructions !== null && (
        <ListRow
          icon="chatbubble-ellipses"
          tone="neutral"
          title={t('orders.detail.instructions')}
          subtitle={address.deliveryInstructions}
        />
      )}
    </>
  );
}
