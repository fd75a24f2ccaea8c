import type { ReactNode } from 'react';
import { NotificationBell } from '../../features/notifications/NotificationBell';
import { Screen } from '../../features/screen/Screen';

export function CatalogScreen(): ReactNode {
  return <Screen action={<NotificationBell />}>{null}</Screen>;
}
