import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { PublicConfig } from '../../services/api/schema';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { useServices } from '../useServices';

export function usePublicConfig(): UseQueryResult<PublicConfig> {
  const { api } = useServices();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['publicConfig'],
    queryFn: () => readData(api.GET('/config')),
  });
}
