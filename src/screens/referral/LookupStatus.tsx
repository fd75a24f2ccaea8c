import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useOpenTab } from '../../hooks/useOpenTab';
import { getFailureCode } from '../../services/api/errors';
import { getFailureText } from '../../services/feedback';
import { useTheme } from '../../theme/ThemeProvider';

/** The line under the cells: the format of a code, or how its lookup is going. */
export function LookupStatus({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isPaused) {
    return <Notice tone="info" icon="cloud-offline" message={t('referral.waitingForConnection')} />;
  }
  if (query.error) return <LookupFailure error={query.error} onRetry={query.refetch} />;
  return (
    <View aria-live="polite" className="min-h-6 flex-row items-center justify-center gap-2">
      {query.isFetching && <ActivityIndicator aria-hidden color={colors.primary} />}
      <Text variant="caption" color="textMuted" className="shrink text-center">
        {t(query.isFetching ? 'referral.searching' : 'referral.format')}
      </Text>
    </View>
  );
}

function LookupFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();

  switch (getFailureCode(error)) {
    case 'NOT_FOUND':
      return (
        <Notice
          tone="error"
          title={t('referral.notFound.title')}
          message={t('referral.notFound.message')}
        />
      );
    case 'SELLER_OFFLINE':
      return (
        <Notice
          tone="warning"
          icon="moon"
          title={getFailureText(error)}
          message={t('referral.sellerOffline.message')}
        >
          <Button
            size="small"
            label={t('referral.sellerOffline.action')}
            onPress={() => openTab('Home')}
          />
        </Notice>
      );
    default:
      return (
        <Notice tone="error" message={getFailureText(error)}>
          <Button size="small" label={t('common.tryAgain')} onPress={onRetry} />
        </Notice>
      );
  }
}
