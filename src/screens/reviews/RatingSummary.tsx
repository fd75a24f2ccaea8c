import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { SectionLabel } from '../../components/SectionLabel';
import { SellerName } from '../../components/SellerName';
import { Stars } from '../../components/Stars';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import type { SellerDetail } from '../../services/api/schema';

export function RatingSummary({ seller }: { seller: SellerDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();

  return (
    <View className="gap-5 px-4 pb-2 pt-1">
      <Card>
        <View className="flex-row items-center gap-4">
          <View className="min-h-20 min-w-20 items-center justify-center rounded-card bg-warningContainer px-2">
            <Text variant="display">{formatRating(seller.ratingAvg)}</Text>
          </View>
          <View className="flex-1 gap-1">
            <SellerName name={seller.name} />
            <Stars rating={seller.ratingAvg} size={20} />
            <Text variant="caption" color="textMuted">
              {t('sellers.reviews.count', { count: seller.ratingCount })}
            </Text>
          </View>
        </View>
        <Divider />
        <View className="flex-row items-center gap-2">
          <Icon name="checkmark-circle" size={18} color="success" />
          <Text variant="caption" color="textMuted" className="flex-1">
            {t('sellers.reviews.source')}
          </Text>
        </View>
      </Card>
      <SectionLabel label={t('sellers.reviews.newestFirst')} />
    </View>
  );
}
