import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../i18n/formatters';
import { Icon, type IconName } from './Icon';

const STAR_NUMBERS = [1, 2, 3, 4, 5];

function getStarIcon(starNumber: number, rating: number): IconName {
  if (rating >= starNumber - 0.25) return 'star';
  return rating >= starNumber - 0.75 ? 'star-half' : 'star-outline';
}

/** A rating drawn to the nearest half star. */
export function Stars({ rating, size }: { rating: number; size: number }): ReactNode {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();
  return (
    <View
      accessible
      role="img"
      aria-label={t('sellers.reviews.stars', { stars: formatRating(rating) })}
      className="flex-row gap-0.5"
    >
      {STAR_NUMBERS.map((starNumber) => (
        <Icon key={starNumber} name={getStarIcon(starNumber, rating)} size={size} color="star" />
      ))}
    </View>
  );
}
