import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/formatters';
import { Icon } from './Icon';
import { Text } from './Text';

interface RatingLineProps {
  seller: { ratingAvg: number; ratingCount: number };
  /** Follows the rating: "0.8 km · about 8 min". */
  details?: string;
  isCountHidden?: boolean;
}

/** "★ 4.9 (212) · details", or "★ New · details" for a seller without ratings. */
export function RatingLine({ seller, details, isCountHidden }: RatingLineProps): ReactNode {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();
  const isRated = seller.ratingCount > 0;

  return (
    <Text variant="caption" color="textMuted">
      <Icon name="star" size={13} color="star" />{' '}
      <Text variant="captionStrong">
        {isRated ? formatRating(seller.ratingAvg) : t('common.unrated')}
      </Text>
      {isRated && !isCountHidden && ` (${seller.ratingCount})`}
      {Boolean(details) && ` · ${details}`}
    </Text>
  );
}
