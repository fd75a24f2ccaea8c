import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RatingLine } from '../../components/RatingLine';
import { useFormatters } from '../../i18n/formatters';
import type { SellerDetail } from '../../services/api/schema';
import { joinDetails } from '../../utils/text';

interface SellerArrivalLineProps {
  seller: Pick<SellerDetail, 'ratingAvg' | 'ratingCount' | 'distanceKm' | 'etaMinutes'>;
  isCountHidden?: boolean;
}

/** "★ 4.9 (212) · 0.8 km · about 8 min". An offline seller has only the rating. */
export function SellerArrivalLine({ seller, isCountHidden }: SellerArrivalLineProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { distanceKm, etaMinutes } = seller;
  // No-break spaces make the estimate wrap as a whole.
  const details = joinDetails(
    distanceKm !== null && formatDistance(distanceKm),
    etaMinutes !== null &&
      t('common.aboutMinutes', { minutes: etaMinutes }).replaceAll(' ', '\u00A0'),
  );
  return <RatingLine seller={seller} details={details} isCountHidden={isCountHidden} />;
}
