import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionCard } from '../../components/ActionCard';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { SellerName } from '../../components/SellerName';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { NearbySeller } from '../../services/api/schema';
import { useIsNarrowScreen } from '../../theme/screenSize';
import { SellerArrivalLine } from '../checkout/SellerArrivalLine';
import { GasPrice, NoGas } from './GasPrice';
import { getSellerBadges, isSellerOrderable, type OrderableSeller } from './sellerBadges';

const BADGE_TONES = { closest: 'info', bestPrice: 'success' } as const;

interface SellerCardProps {
  seller: NearbySeller;
  /** The sellers that the badges compare this one with. */
  listedSellers: NearbySeller[];
  /** The size that the list is filtered by. */
  sizeLabel?: string | null;
  isHighlighted?: boolean;
  onOrder: (seller: OrderableSeller) => void;
  /** Shown under the price. */
  children?: ReactNode;
}

export const SellerCard = memo(function SellerCard({
  seller,
  listedSellers,
  sizeLabel = null,
  isHighlighted,
  onOrder,
  children,
}: SellerCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const badges = getSellerBadges(seller, listedSellers).map((badge) => (
    <Badge key={badge} label={t(`sellers.badges.${badge}`)} tone={BADGE_TONES[badge]} />
  ));
  // One badge fits beside the name. On a narrow screen none does, so they go on the top edge.
  const [nameBadge, priceBadge] = isNarrowScreen ? [] : badges;

  return (
    <ActionCard
      header={<SellerSummary seller={seller} badge={nameBadge} />}
      accessibilityHint={t('sellers.openStoreHint')}
      className="gap-1.5 p-3"
      isHighlighted={isHighlighted}
      onPress={() => navigation.navigate('Store', { sellerId: seller.id })}
    >
      {isNarrowScreen && (
        <View className="absolute -top-5 right-4 h-8 flex-row items-end gap-1">{badges}</View>
      )}
      <View className="min-h-11 flex-row items-center gap-2.5">
        {seller.lowestGasItem ? (
          <GasPrice item={seller.lowestGasItem} badge={priceBadge} isMuted={seller.isBusy} />
        ) : (
          <NoGas sizeLabel={sizeLabel} />
        )}
        <SellerAction seller={seller} onOrder={onOrder} />
      </View>
      {children}
    </ActionCard>
  );
});

function SellerSummary({ seller, badge }: { seller: NearbySeller; badge: ReactNode }): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <>
      <Avatar name={seller.name} />
      <View className="flex-1">
        <View className="flex-row items-center justify-between gap-2">
          <SellerName name={seller.name} />
          {badge}
        </View>
        <SellerArrivalLine seller={seller} isCountHidden={isNarrowScreen} />
      </View>
    </>
  );
}

function SellerAction({ seller, onOrder }: Pick<SellerCardProps, 'seller' | 'onOrder'>): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();

  if (seller.isBusy) return <Badge label={t('sellers.busy')} tone="warning" />;
  if (!isSellerOrderable(seller)) return <Icon name="chevron-forward" color="textMuted" />;
  return (
    <Button
      size="small"
      label={t('sellers.order')}
      accessibilityLabel={t('sellers.orderFrom', { name: seller.name })}
      isDisabled={!isConnected}
      onPress={() => onOrder(seller)}
    />
  );
}
