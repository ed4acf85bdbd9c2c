import type { ErrorCode, Message, SendMessageRequest } from '@/lib/api/generated';
import type { ChatSocket, ChatSocketOptions } from '@/lib/chat/socket';

/** The chat server as one user's device sees it. It acknowledges by id, and can be told to drop or refuse. */
export class InMemoryChatServer {
  /** Oldest first. */
  readonly messages: Message[] = [];
  /** The last sequence that the user has read, by the other user's id. */
  readonly readSequences = new Map<string, number>();
  readonly expiredTokens = new Set<string>();
  private client: ChatSocketOptions | null = null;
  private nextFault: 'dropAcknowledgement' | ErrorCode | null = null;

  constructor(private readonly userId: string) {}

  get isConnected(): boolean {
    return this.client !== null;
  }

  /** Stores the next message, and loses its acknowledgement and its event. */
  dropNextAcknowledgement(): void {
    this.nextFault = 'dropAcknowledgement';
  }

  refuseNextMessage(code: ErrorCode): void {
    this.nextFault = code;
  }

  /** Closes the socket, and refuses handshakes with `token` from now on. */
  expireToken(token: string): void {
    this.expiredTokens.add(token);
    const { client } = this;
    this.closeSocket();
    client?.onRejected();
  }

  /** Stores a message from another user and emits no event, as when the event is lost. */
  storeIncomingMessage(senderId: string, content: Partial<Message>): Message {
    return this.storeMessage({ ...content, senderId, recipientId: this.userId });
  }

  deliverIncomingMessage(senderId: string, content: Partial<Message>): void {
    this.eventListeners?.['message:new'](this.storeIncomingMessage(senderId, content));
  }

  /** Calling one of these emits its event. Undefined while the socket is closed. */
  get eventListeners(): ChatSocketOptions['eventListeners'] | undefined {
    return this.client?.eventListeners;
  }

  /** Returns the thread with `otherUserId`, newest first. */
  listMessages(otherUserId: string): Message[] {
    return this.messages
      .filter(({ senderId, recipientId }) => [senderId, recipientId].includes(otherUserId))
      .reverse();
  }

  readonly createSocket = (options: ChatSocketOptions): ChatSocket => ({
    connect: () => {
      if (this.client) return;
      if (this.expiredTokens.has(options.getToken())) return options.onRejected('unauthenticated');
      this.client = options;
      options.onConnect();
    },
    disconnect: () => this.closeSocket(),
    sendMessage: (request) => this.acknowledgeMessage(request),
    markRead: async ({ userId, sequence }) => {
      this.readSequences.set(userId, sequence);
      return { status: 'read' };
    },
  });

  private closeSocket(): void {
    this.client?.onDisconnect();
    this.client = null;
  }

  private async acknowledgeMessage(request: SendMessageRequest): ReturnType<ChatSocket['sendMessage']> {
    const fault = this.nextFault;
    this.nextFault = null;
    if (fault && fault !== 'dropAcknowledgement')
      return { status: 'failed', error: { code: fault, message: fault } };

    const { id, recipientId, text = '', sharedSubject = null } = request;
    const message =
      this.messages.find((stored) => stored.id === id) ??
      this.storeMessage({ id, senderId: this.userId, recipientId, text, sharedSubject });
    if (fault) throw new Error(`The acknowledgement of message ${id} timed out`);
    return { status: 'sent', message };
  }

  private storeMessage(content: Partial<Message> & Pick<Message, 'senderId' | 'recipientId'>): Message {
    const otherUserId = content.senderId === this.userId ? content.recipientId : content.senderId;
    const message: Message = {
      id: `message-${this.messages.length + 1}`,
      threadId: `thread-${otherUserId}`,
      sequence: this.listMessages(otherUserId).length + 1,
      text: '',
      image: null,
      sharedSubject: null,
      sharedCard: null,
      isRemoved: false,
      createdAt: new Date().toISOString(),
      ...content,
    };
    this.messages.push(message);
    return message;
  }
}
