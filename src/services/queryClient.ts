import { MutationCache, QueryClient } from '@tanstack/react-query';
import { getFailureCode, isTransientFailure, type FailureCode } from './api/errors';
import { getFailureText, playErrorHaptic, showToast } from './feedback';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    /** A failed mutation shows a toast, unless its screen presents that code itself. */
    mutationMeta: { handledCodes?: readonly FailureCode[] };
  }
}

/** Options of a query that stays readable offline, also after a restart. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity };

// After a timeout the user has already waited 15 s, so the error is shown at once.
function shouldRetryQuery(retryCount: number, error: Error): boolean {
  return retryCount < 1 && isTransientFailure(error) && getFailureCode(error) !== 'TIMEOUT';
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: shouldRetryQuery,
        staleTime: 5000,
        refetchOnWindowFocus: 'always',
        refetchOnReconnect: 'always',
      },
      // By default an offline mutation is paused and sent much later.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        playErrorHaptic();
        const isHandled = mutation.meta?.handledCodes?.includes(getFailureCode(error));
        if (!isHandled) showToast('error', getFailureText(error));
      },
    }),
  });
}
