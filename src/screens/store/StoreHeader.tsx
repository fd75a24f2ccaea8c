import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SellerName } from '../../components/SellerName';
import { RowsSkeleton } from '../../components/Skeleton';
import { SellerArrivalLine } from '../../features/checkout/SellerArrivalLine';
import { BackButton } from '../../features/screen/BackButton';
import { BrandHeader } from '../../features/screen/BrandHeader';
import { useShareSeller } from '../../hooks/useShareSeller';
import type { SellerDetail } from '../../services/api/schema';
import { useShouldStackRow } from '../../theme/screenSize';

interface StoreHeaderProps {
  seller: SellerDetail | undefined;
  isLoading: boolean;
}

export function StoreHeader({ seller, isLoading }: StoreHeaderProps): ReactNode {
  const hasCard = seller !== undefined || isLoading;
  return (
    <View className="z-10 pb-2">
      <BrandHeader
        className={`flex-row items-center justify-between ${hasCard ? 'pb-16' : 'pb-4'}`}
      >
        <BackButton />
        {seller && <AvailabilityBadge seller={seller} />}
        {seller && <ShareButton seller={seller} />}
      </BrandHeader>
      {hasCard && (
        <View className="-mt-[52px] px-4">
          {seller ? <SellerSummary seller={seller} /> : <RowsSkeleton rowCount={1} />}
        </View>
      )}
    </View>
  );
}

function AvailabilityBadge({ seller }: { seller: SellerDetail }): ReactNode {
  const { t } = useTranslation();
  if (!seller.isOnline) return <Badge tone="neutral" icon="moon" label={t('store.offline')} />;
  return seller.isBusy && <Badge tone="warning" icon="time" label={t('sellers.busy')} />;
}

function ShareButton({ seller: { name, referralCode } }: { seller: SellerDetail }): ReactNode {
  const { t } = useTranslation();
  const shareSeller = useShareSeller();
  if (!referralCode) return null;

  return (
    <IconButton
      icon="share-social-outline"
      label={t('store.share')}
      onPress={() => shareSeller(name, referralCode)}
    />
  );
}

function SellerSummary({ seller }: { seller: SellerDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useShouldStackRow();
  const chevron = (
    <View role="img" aria-label={t('store.reviews')}>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </View>
  );

  // On a narrow screen the arrival line needs the chevron's column to stay on one line.
  return (
    <Card
      className="flex-row items-center gap-2.5 px-3 py-3.5"
      onPress={() => navigation.navigate('SellerReviews', { sellerId: seller.id })}
    >
      <Avatar name={seller.name} isLarge={!isStacked} />
      <View className="flex-1">
        <View className="flex-row items-center justify-between gap-2">
          <SellerName name={seller.name} />
          {isStacked && chevron}
        </View>
        <SellerArrivalLine seller={seller} isCountHidden={isStacked} />
      </View>
      {!isStacked && chevron}
    </Card>
  );
}
