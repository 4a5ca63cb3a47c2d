import fc from 'fast-check';
import { buildTimelineRows, countIncomingMessages } from '../../src/features/messages/timeline/timeline-rows';

const GROUP = { isGroup: true, hasComposer: true };
const START_TIME = new Date(2026, 2, 27, 23, 50).getTime();

const messagesArbitrary = fc
  .array(
    fc.record({
      senderId: fc.constantFrom('self', 'bob', 'carol'),
      intervalMinutes: fc.constantFrom(0, 1, 4, 5, 600),
      event: fc.constantFrom(undefined, undefined, { type: 'memberJoined' }),
    }),
  )
  .map((entries) => {
    let createdAt = START_TIME;
    return entries.map(({ senderId, intervalMinutes, event }, index) => {
      createdAt += intervalMinutes * 60_000;
      return { seq: index + 1, senderId, createdAt, event, status: senderId === 'self' ? 'sent' : null };
    });
  });

function assertForAllTimelines(assertion) {
  const property = fc.property(messagesArbitrary, fc.nat(6), (messages, afterSeq) => {
    const rows = buildTimelineRows(GROUP, messages, { afterSeq, lastSeq: messages.length });
    const unreadMessages = messages
      .slice(afterSeq)
      .filter(({ senderId, event }) => senderId !== 'self' && !event);
    assertion({ rows, messages, afterSeq, unreadMessages });
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
}

function getDay({ createdAt }) {
  return new Date(createdAt).toDateString();
}

it('starts each calendar day once', () => {
  assertForAllTimelines(({ rows, messages }) => {
    const days = rows.filter((row) => row.startsDay).map((row) => getDay(row.message));
    expect(days).toEqual([...new Set(messages.map(getDay))]);
  });
});

it('puts the divider above the first message that counts as unread', () => {
  assertForAllTimelines(({ rows, unreadMessages }) => {
    expect(rows.filter((row) => row.startsUnread).map((row) => row.message)).toEqual(
      unreadMessages.slice(0, 1),
    );
  });
});

it('counts neither own nor system messages as incoming', () => {
  assertForAllTimelines(({ rows, afterSeq, unreadMessages }) => {
    expect(countIncomingMessages(rows, afterSeq)).toBe(unreadMessages.length);
  });
});

it.each([
  ['missed', true],
  ['ended', false],
])('sets startsUnread of an incoming call in state %s to %s', (state, expected) => {
  const message = { seq: 1, createdAt: START_TIME, status: null, call: { state } };

  const [row] = buildTimelineRows(GROUP, [message], { afterSeq: 0, lastSeq: 1 });

  expect(row.startsUnread).toBe(expected);
});

it('joins two neighbors from both sides or from neither', () => {
  assertForAllTimelines(({ rows }) => {
    expect([false, ...rows.map((row) => row.joinsNext)]).toEqual([
      ...rows.map((row) => row.joinsPrevious),
      false,
    ]);
  });
});

it('joins no rows across a separator or a change of sender', () => {
  assertForAllTimelines(({ rows, messages }) => {
    const boundaryRows = rows.filter(
      (row, index) =>
        row.startsDay || row.startsUnread || row.message.senderId !== messages[index - 1].senderId,
    );
    expect(boundaryRows.filter((row) => row.joinsPrevious)).toEqual([]);
  });
});
