import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { StatTile } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormatters } from '../../i18n/formatters';
import type { Order } from '../../services/api/schema';
import { OfferCountdown } from '../orders/OfferCountdown';
import { calculateChangeCents } from '../orders/orderChange';

interface OfferHeaderProps {
  offer: Order;
  laterOfferCount: number;
}

export function OfferHeader({ offer, laterOfferCount }: OfferHeaderProps): ReactNode {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(offer.subtotalCents);
  useAnnouncement(t('offers.titleWithAmount', { amount }));

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text role="heading" variant="overline" color="onPrimaryContainer">
            {t('offers.title')}
          </Text>
          {laterOfferCount > 0 && (
            <Badge tone="info" label={t('offers.laterOffers', { offerCount: laterOfferCount })} />
          )}
        </View>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {amount}
        </Text>
      </View>
      <OfferCountdown order={offer} />
    </View>
  );
}

/** Where the order goes and how it is paid. */
export function OfferTerms({ offer }: { offer: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatMoney } = useFormatters();
  const changeCents = calculateChangeCents(offer);

  return (
    <View className="flex-row gap-2">
      <StatTile value={formatDistance(offer.distanceKm)} label={offer.addressSnapshot.district} />
      <StatTile
        value={t(`common.paymentMethods.${offer.paymentMethod}`)}
        label={
          changeCents > 0
            ? t('offers.bringChange', { amount: formatMoney(changeCents) })
            : t(`offers.paymentHints.${offer.paymentMethod}`)
        }
      />
    </View>
  );
}
