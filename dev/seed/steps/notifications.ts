import { listNotifications, markNotificationRead } from '@/lib/api/generated/sdk.gen';
import type { Notification } from '@/lib/api/generated/types.gen';

import accounts from '../accounts.json';
import { mapConcurrently, type SeedContext } from '../context';
import { type Handle, NEWCOMER_HANDLE } from '../people';

const UNREAD_COUNT = 4;

async function listAllNotifications(context: SeedContext, handle: Handle): Promise<Notification[]> {
  const { client } = context.getUser(handle);
  const notifications: Notification[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await listNotifications({ client, query: { cursor, limit: 50 } });
    notifications.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return notifications;
}

/** Marks the notifications of the test logins and the newcomer as read, except the newest `UNREAD_COUNT`. */
export async function seedNotifications(context: SeedContext): Promise<void> {
  for (const handle of [...accounts.map((account) => account.handle as Handle), NEWCOMER_HANDLE]) {
    const { client } = context.getUser(handle);
    const notifications = await listAllNotifications(context, handle);
    await mapConcurrently(notifications.slice(UNREAD_COUNT), ({ id }) =>
      markNotificationRead({ client, path: { notificationId: id } }),
    );
  }
}
