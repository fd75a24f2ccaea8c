import { useQuery } from '@tanstack/react-query';
import type { PermissionName, PermissionStatus } from '../../platform/types';
import { useServices } from '../useServices';

interface Permission {
  /** Undefined until read. It is read again on each return from the system's settings. */
  status: PermissionStatus | undefined;
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export function usePermission(name: PermissionName): Permission {
  const { platform, queryClient } = useServices();
  const queryKey = ['permissions', name];
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => platform.permissions.getStatus(name),
    networkMode: 'always',
  });

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await platform.permissions.requestPermission(name);
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, requestPermission, openSettings: platform.permissions.openSettings };
}
