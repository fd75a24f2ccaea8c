import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Artwork, type ArtworkName } from '../../components/Artwork';
import { getProductArtwork } from '../../components/ProductTile';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import type { CatalogItem } from '../../services/api/schema';
import { joinDetails } from '../../utils/text';

// On a narrower screen, "delivery included" would add a line to every card.
const MIN_WIDTH_FOR_DELIVERY_NOTE = 384;

interface GasPriceProps {
  item: CatalogItem;
  badge: ReactNode;
  isMuted: boolean;
}

export function GasPrice({ item, badge, isMuted }: GasPriceProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatProductSize } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const hasDeliveryNote = width / fontScale >= MIN_WIDTH_FOR_DELIVERY_NOTE;

  return (
    <>
      <Cylinder artwork={getProductArtwork(item)} isMuted={isMuted} />
      <View accessible className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="amount" color={isMuted ? 'textMuted' : 'text'}>
            {formatMoney(item.priceCents)}
          </Text>
          {badge}
        </View>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            formatProductSize(item),
            hasDeliveryNote && !isMuted && t('sellers.deliveryIncluded'),
          )}
        </Text>
      </View>
    </>
  );
}

/** Replaces GasPrice when the seller has no gas in stock, or none of the size `sizeLabel`. */
export function NoGas({ sizeLabel }: { sizeLabel: string | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Cylinder artwork="gasCylinder" isMuted />
      <Text variant="bodyStrong" color="textMuted" className="flex-1">
        {sizeLabel ? t('sellers.noGasOfSize', { size: sizeLabel }) : t('sellers.noGas')}
      </Text>
    </>
  );
}

function Cylinder({ artwork, isMuted }: { artwork: ArtworkName; isMuted: boolean }): ReactNode {
  return (
    <View className={`w-11 items-center ${isMuted ? 'opacity-40' : 'opacity-100'}`}>
      <Artwork name={artwork} size={40} />
    </View>
  );
}
