import type { IconTileProps } from '../../components/IconTile';
import type { OrderStatus } from '../../services/api/schema';

export const ORDER_STATUS_STYLES: Record<OrderStatus, IconTileProps> = {
  pending: { icon: 'hourglass', tone: 'warning' },
  accepted: { icon: 'thumbs-up', tone: 'info' },
  on_the_way: { icon: 'navigate', tone: 'primary' },
  delivered: { icon: 'checkmark-circle', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'error' },
  expired: { icon: 'time', tone: 'neutral' },
};
