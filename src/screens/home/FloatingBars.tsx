import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../features/screen/OfflineBanner';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useFormatters } from '../../i18n/formatters';
import { ActiveOrderBar } from './ActiveOrderBar';

interface FloatingBarsProps {
  /** The query of the nearby sellers. */
  query: UseQueryResult;
  onHeightChange: (height: number) => void;
}

/** The bars float above the tabs, so one that appears moves no card. */
export function FloatingBars({ query, onHeightChange }: FloatingBarsProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isConnected = useIsConnected();
  const bottomInset = useBottomInset();

  return (
    <View
      className="absolute inset-x-3 -mb-1 gap-2"
      style={{ bottom: bottomInset }}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <OfflineBanner />
      {isConnected && query.isRefetchError && (
        <Notice
          tone="warning"
          message={t('home.refreshFailed', { time: formatTime(query.dataUpdatedAt) })}
        />
      )}
      <ActiveOrderBar />
    </View>
  );
}
