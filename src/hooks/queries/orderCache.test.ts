import { QueryClient } from '@tanstack/react-query';
import { buildOrder } from '../../../test/factories';
import { buildPing } from '../../../test/orderFactories';
import { createServerClock } from '../../services/serverClock';
import { orderKeys, storeOrder, storeOrderPing } from './orderCache';

const OLDER_PING = buildPing({ at: '2027-01-09T21:44:00.000Z' });
const NEWER_PING = buildPing({ at: '2027-01-09T21:44:05.000Z' });

const queryClient = new QueryClient();
const services = { queryClient, serverClock: createServerClock() };

afterEach(() => queryClient.clear());

it('keeps the newer order when an older event arrives late', () => {
  storeOrder(services, buildOrder({ status: 'on_the_way', version: 3 }));

  storeOrder(services, buildOrder({ status: 'accepted', version: 2 }));

  expect(queryClient.getQueryData(orderKeys.getDetailKey('order-1')).status).toBe('on_the_way');
});

it('does not reopen an ended order when an older event arrives late', () => {
  storeOrder(services, buildOrder({ status: 'delivered', version: 4 }));

  storeOrder(services, buildOrder({ status: 'on_the_way', version: 3 }));

  expect(queryClient.getQueryData(orderKeys.open)).toEqual([]);
});

it('keeps the newer ping when an older ping arrives late', () => {
  storeOrderPing(queryClient, NEWER_PING);

  storeOrderPing(queryClient, OLDER_PING);

  expect(queryClient.getQueryData(orderKeys.getPingKey('order-1'))).toEqual(NEWER_PING);
});

it("keeps the newer ping when an order's last ping is older", () => {
  storeOrderPing(queryClient, NEWER_PING);

  storeOrder(services, buildOrder({ status: 'on_the_way', lastPing: OLDER_PING }));

  expect(queryClient.getQueryData(orderKeys.getPingKey('order-1'))).toEqual(NEWER_PING);
});
