import { HISTORY_PAGE_SIZE } from '@messenger/protocol';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createWindow, findCachedRange } from '../../src';
import { buildMessage } from '../support/builders';

const LAST_SEQ = 200;
const MESSAGES = Array.from({ length: LAST_SEQ }, (_, index) => buildMessage(index + 1));
const cacheArbitrary = fc.subarray(MESSAGES.map(({ seq }) => seq));

function findRange(anchorSeq: number, cachedSeqs: Set<number>) {
  const window = createWindow(anchorSeq, LAST_SEQ);
  const windowMessages = MESSAGES.slice(window.fromSeq - 1, window.toSeq);
  return {
    windowMessages,
    ...findCachedRange(
      window,
      windowMessages.filter(({ seq }) => cachedSeqs.has(seq)),
      LAST_SEQ,
    ),
  };
}

it('shows only consecutive messages from any cache', () => {
  fc.assert(
    fc.property(fc.nat(LAST_SEQ), cacheArbitrary, (anchorSeq, seqs) => {
      const { messages, firstSeq, lastSeq } = findRange(anchorSeq, new Set(seqs));
      expect(messages).toEqual(MESSAGES.slice(firstSeq - 1, lastSeq));
    }),
  );
});

it('completes a new window with at most two history pages', () => {
  fc.assert(
    fc.property(fc.nat(LAST_SEQ + 20), cacheArbitrary, (anchorSeq, seqs) => {
      const cachedSeqs = new Set(seqs);
      for (let pageIndex = 0; pageIndex < 2; pageIndex += 1) {
        const beforeSeq = findRange(anchorSeq, cachedSeqs).missingBeforeSeq ?? 0;
        const page = MESSAGES.filter(({ seq }) => seq < beforeSeq).slice(-HISTORY_PAGE_SIZE);
        for (const { seq } of page) cachedSeqs.add(seq);
      }
      const { messages, windowMessages } = findRange(anchorSeq, cachedSeqs);
      expect(messages).toEqual(windowMessages);
    }),
  );
});
