import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { Order } from '../../services/api/schema';
import { getFirstName } from '../../utils/names';

/** The name is empty after the seller's account was deleted. */
export function getSellerFirstName(t: TFunction, { seller }: Order): string {
  return getFirstName(seller.name) || t('tracking.unnamedSeller');
}

/** From placement to delivery, at least 1. */
export function calculateDeliveryMinutes({ createdAt, deliveredAt }: Order): number {
  return Math.max(1, dayjs(deliveredAt).diff(createdAt, 'minute'));
}
