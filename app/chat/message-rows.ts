import { getPhotoSource } from '@/components/form/photo-source';
import type { PhotoSource } from '@/components/ui/photo';
import type { Message, SharedCard, SharedSubject, Thread } from '@/lib/api/generated';
import type { QueuedMessage } from '@/lib/chat/message-queue';
import { formatDaySeparator, formatTime, toLocalDate } from '@/lib/format/dates';

/** Messages of one sender that are closer together than this share one timestamp. */
const GROUP_INTERVAL_MS = 10 * 60 * 1000;

type RowContent = {
  id: string;
  isOwn: boolean;
  text: string;
  photo: PhotoSource | null;
  sharedSubject: SharedSubject | null;
  sharedCard: SharedCard | null;
  isRemoved: boolean;
  createdAt: string;
  /** Null while the message is queued. */
  sequence: number | null;
  failureReason?: string;
};

export type MessageRow = RowContent & {
  /** Shown above the first message of a day. */
  dayLabel?: string;
  /** Shown under the message: its time, or its delivery status. */
  caption?: string;
};

function convertQueuedMessage({
  id,
  text = '',
  photo,
  sharedSubject,
  createdAt,
  failureReason,
}: QueuedMessage): RowContent {
  return {
    id,
    isOwn: true,
    text,
    photo: photo
      ? { ...getPhotoSource({ ...photo, media: null }), width: photo.file?.width, height: photo.file?.height }
      : null,
    sharedSubject: sharedSubject ?? null,
    sharedCard: null,
    isRemoved: false,
    createdAt,
    sequence: null,
    failureReason,
  };
}

function isEndOfGroup(message: RowContent, newer: RowContent | undefined): boolean {
  return (
    newer?.isOwn !== message.isOwn ||
    Date.parse(newer.createdAt) - Date.parse(message.createdAt) > GROUP_INTERVAL_MS
  );
}

/** Merges stored messages (newest first) with queued ones (oldest first) into rows, newest first. */
export function buildMessageRows(
  thread: Thread,
  messages: Message[],
  queuedMessages: QueuedMessage[],
): MessageRow[] {
  const storedIds = new Set(messages.map(({ id }) => id));
  const stored = messages.map((message) => ({
    ...message,
    isOwn: message.senderId !== thread.user.id,
    photo: message.image,
  }));
  const queued = queuedMessages.filter(({ id }) => !storedIds.has(id)).map(convertQueuedMessage);
  const contents: RowContent[] = [...queued.reverse(), ...stored];
  const lastSent = stored.find(({ isOwn }) => isOwn);
  const lastRead = stored.find(({ isOwn, sequence }) => isOwn && sequence <= thread.otherReadSequence);

  function getCaption(message: RowContent, newer: RowContent | undefined): string | undefined {
    if (message.sequence === null) return 'Sending…';
    if (message === lastRead && thread.otherReadAt) return `Read ${formatTime(thread.otherReadAt)}`;
    if (message === lastSent) return `Sent ${formatTime(message.createdAt)}`;
    return isEndOfGroup(message, newer) ? formatTime(message.createdAt) : undefined;
  }

  return contents.map((message, index) => {
    const older = contents[index + 1];
    const startsDay = !older || toLocalDate(older.createdAt) !== toLocalDate(message.createdAt);
    return {
      ...message,
      dayLabel: startsDay ? formatDaySeparator(message.createdAt) : undefined,
      caption: getCaption(message, contents[index - 1]),
    };
  });
}
