import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { getFailureText } from '../../services/feedback';
import { useIsShortScreen } from '../../theme/screenSize';
import { ScreenScroll } from './ScreenScroll';

interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryPlaceholderProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
}

/** The loading, offline or error state of a query that has no data. */
export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps<unknown>): ReactNode {
  const { t } = useTranslation();
  const artworkSize = useIsShortScreen() ? 104 : undefined;

  if (query.isPaused) {
    return (
      <EmptyState
        artwork="connectionError"
        tone="info"
        size={artworkSize}
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        artwork="connectionError"
        tone="info"
        size={artworkSize}
        title={t('common.loadFailed')}
        message={getFailureText(query.error)}
      >
        <Button label={t('common.tryAgain')} onPress={query.refetch} />
      </EmptyState>
    );
  }
  return skeleton;
}

/** A screen's body that depends on one query. Cached data stays in view when a refetch fails. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryPlaceholderProps<Data> & { children: (data: Data) => ReactNode }): ReactNode {
  if (query.data !== undefined) return children(query.data);

  return (
    <ScreenScroll>
      <QueryPlaceholder query={query} skeleton={skeleton} />
    </ScreenScroll>
  );
}
