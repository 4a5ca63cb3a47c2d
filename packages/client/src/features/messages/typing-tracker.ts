import { messageResponseSchema, type TypingEvent, typingEventSchema } from '@messenger/protocol';
import { BehaviorSubject } from 'rxjs';
import type { ClientContext } from '../../client';
import { Timer } from '../../clock';

const TYPING_EVENT_INTERVAL_MS = 3000;
export const TYPING_TIMEOUT_MS = 5000;

export interface Typist extends TypingEvent {
  expiresAt: number;
}

export class TypingTracker {
  /** The other users who are typing now, in all chats. */
  readonly typists = new BehaviorSubject<Typist[]>([]);

  private readonly expiryTimer: Timer;
  private readonly lastEventAtByChatId = new Map<string, number>();

  constructor(private readonly context: ClientContext) {
    const { gateway, clock, lifetime } = context;
    this.expiryTimer = new Timer(clock);
    lifetime.add(() => this.expiryTimer.cancel());
    gateway.addEventListener('typing', typingEventSchema, (event) => {
      this.publishTypists([
        ...this.listTypistsExcept(event),
        { ...event, expiresAt: clock.now() + TYPING_TIMEOUT_MS },
      ]);
    });
    gateway.addEventListener('messageAdded', messageResponseSchema, ({ message: { chatId, senderId } }) => {
      if (senderId === context.userId) this.lastEventAtByChatId.delete(chatId);
      if (this.typists.value.length > 0) {
        this.publishTypists(this.listTypistsExcept({ chatId, userId: senderId }));
      }
    });
  }

  /** Call on every keystroke. At most one event per TYPING_EVENT_INTERVAL_MS is sent. */
  reportTyping(chatId: string): void {
    const now = this.context.clock.now();
    if (now - (this.lastEventAtByChatId.get(chatId) ?? 0) < TYPING_EVENT_INTERVAL_MS) return;
    this.lastEventAtByChatId.set(chatId, now);
    this.context.gateway.emitEvent('typing', { chatId });
  }

  private listTypistsExcept({ chatId, userId }: TypingEvent): Typist[] {
    return this.typists.value.filter((typist) => typist.chatId !== chatId || typist.userId !== userId);
  }

  /** typists is in ascending order of expiresAt. */
  private publishTypists(typists: Typist[]): void {
    this.typists.next(typists);
    const [firstTypist, ...otherTypists] = typists;
    if (!firstTypist) this.expiryTimer.cancel();
    else {
      this.expiryTimer.scheduleCallback(firstTypist.expiresAt - this.context.clock.now(), () =>
        this.publishTypists(otherTypists),
      );
    }
  }
}
