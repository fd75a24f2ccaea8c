import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Order } from '../../services/api/schema';
import { useTheme } from '../../theme/ThemeProvider';
import { formatStreetLine } from '../../utils/address';

/** Floats over the map, so that the buyer notices a wrong address while they can still cancel. */
export function DestinationPill({ address }: { address: Order['addressSnapshot'] }): ReactNode {
  const { t } = useTranslation();
  const { shadows } = useTheme();
  if (!('street' in address)) return null;

  const streetLine = formatStreetLine(address);
  return (
    <View
      accessible
      role="group"
      aria-label={`${t('tracking.map.destination')}: ${streetLine}`}
      className="min-h-11 max-w-[232px] flex-row items-center gap-1.5 rounded-card border border-cardBorder bg-surface px-3.5 py-1"
      style={shadows.card}
    >
      <Icon name="location" size={18} color="primary" />
      <Text variant="captionStrong" numberOfLines={3} className="shrink">
        {streetLine}
      </Text>
    </View>
  );
}
