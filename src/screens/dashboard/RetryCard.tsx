import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useIsConnected } from '../../hooks/useIsConnected';

/** The failure of one card's query, which leaves the rest of the dashboard usable. */
export function RetryCard({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  return (
    <Card className="flex-row items-center gap-3 px-4 py-3">
      <Text color="textMuted" className="flex-1">
        {message}
      </Text>
      <IconButton
        icon="refresh"
        variant="primary"
        label={t('common.tryAgain')}
        isDisabled={!isConnected}
        onPress={onRetry}
      />
    </Card>
  );
}
