import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { BuyerRow, SellerRow } from '../../features/orders/PartyRows';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { Order } from '../../services/api/schema';
import { formatLocalityLine, formatStreetLine } from '../../utils/address';
import { joinDetails } from '../../utils/text';

/** The other party and the address. The server omits what the user's role may not see. */
export function OrderDeliveryCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  return (
    <Card>
      <SectionLabel label={t('orders.detail.delivery')} />
      {role === 'buyer' ? <SellerRow order={order} /> : <BuyerRow buyer={order.buyer} />}
      <AddressRows address={order.addressSnapshot} />
    </Card>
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
