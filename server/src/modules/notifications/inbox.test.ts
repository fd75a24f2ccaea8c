import { beforeEach, describe, expect, it } from 'vitest';
import { createBuyer } from '../../../test/factories/users.js';
import { listNotificationKinds } from '../../../test/notifications.js';
import { dependencies } from '../../../test/testServer.js';
import { notifyUsers } from './notifyUsers.js';

let buyer;

function createNotifications(user, count, kind = 'order_accepted') {
  return notifyUsers(dependencies, Array(count).fill({ userId: user.id, kind, refId: user.id }));
}

async function getInbox(user, query = {}) {
  const response = await user.client.get('/notifications').query(query).expect(200);
  return response.body;
}

beforeEach(async () => {
  buyer = await createBuyer({ locale: 'pt-BR' });
});

describe('the list', () => {
  it('puts the newest notification first', async () => {
    await createNotifications(buyer, 1, 'order_accepted');
    await createNotifications(buyer, 1, 'order_delivered');

    expect(await listNotificationKinds(buyer)).toEqual(['order_delivered', 'order_accepted']);
  });

  it('puts the oldest of 21 notifications on the last page', async () => {
    await createNotifications(buyer, 1, 'order_expired');
    await createNotifications(buyer, 20, 'order_accepted');
    const { nextCursor } = await getInbox(buyer);

    const lastPage = await getInbox(buyer, { cursor: nextCursor });

    expect(lastPage.items).toMatchObject([{ kind: 'order_expired' }]);
    expect(lastPage.nextCursor).toBeUndefined();
  });

  it('counts the unread notifications of every page', async () => {
    await createNotifications(buyer, 25);

    expect((await getInbox(buyer)).unreadCount).toBe(25);
  });

  it("excludes another user's notifications", async () => {
    await createNotifications(await createBuyer(), 1);

    expect(await getInbox(buyer)).toEqual({ items: [], unreadCount: 0 });
  });

  it('renders an earlier notification in the current locale', async () => {
    await createNotifications(buyer, 1, 'order_accepted');

    await buyer.client.patch('/me').send({ locale: 'en' });

    expect((await getInbox(buyer)).items[0].title).toBe('Order accepted');
  });

  it.each(['abc', '-1', '9'.repeat(16)])('refuses the cursor %s', async (cursor) => {
    const response = await buyer.client.get('/notifications').query({ cursor });

    expect(response.body.fieldErrors).toHaveProperty('cursor');
  });
});

describe('marking as read', () => {
  let readPath;

  beforeEach(async () => {
    await createNotifications(buyer, 2);
    const { items } = await getInbox(buyer);
    readPath = `/notifications/${items[0].id}/read`;
  });

  it('marks only the given notification', async () => {
    await buyer.client.post(readPath);

    expect(await getInbox(buyer)).toMatchObject({
      items: [{ read: true }, { read: false }],
      unreadCount: 1,
    });
  });

  it('is idempotent', async () => {
    await buyer.client.post(readPath);

    const response = await buyer.client.post(readPath);

    expect(response.status).toBe(204);
  });

  it("refuses another user's notification", async () => {
    const otherBuyer = await createBuyer();

    const response = await otherBuyer.client.post(readPath);

    expect(response.body.code).toBe('NOT_FOUND');
  });

  it('marks every notification with read-all', async () => {
    await buyer.client.post('/notifications/read-all');

    expect((await getInbox(buyer)).unreadCount).toBe(0);
  });

  it("leaves another user's notifications unread with read-all", async () => {
    const otherBuyer = await createBuyer();

    await otherBuyer.client.post('/notifications/read-all').expect(204);

    expect((await getInbox(buyer)).unreadCount).toBe(2);
  });
});
