import { sortReactions } from '@messenger/protocol';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { replaceReaction } from '../../src/features/messages/message-view';

const EMOJIS = ['👍', '🔥', '😀'];
const reactionArbitrary = fc.constantFrom(...EMOJIS, undefined);

function countReactions(reactions: (string | undefined)[]) {
  const counts = EMOJIS.map((emoji) => ({
    emoji,
    count: reactions.filter((value) => value === emoji).length,
  }));
  return sortReactions(counts.filter(({ count }) => count > 0));
}

it('gives the same counts as a recount when the own reaction is replaced', () => {
  fc.assert(
    fc.property(
      fc.array(reactionArbitrary),
      reactionArbitrary,
      reactionArbitrary,
      (peerReactions, previous, next) => {
        expect(replaceReaction(countReactions([...peerReactions, previous]), previous, next)).toEqual(
          countReactions([...peerReactions, next]),
        );
      },
    ),
  );
});
