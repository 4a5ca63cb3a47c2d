import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  canDeleteForEveryone,
  canEditMessage,
  canListMembers,
  canManageMember,
  canPinMessages,
  canPost,
  messageKindSchema,
  roleSchema,
} from '../src';

const USER_ID = 'user';
const roleArbitrary = fc.constantFrom(...roleSchema.options);
const messageArbitrary = fc.record({
  kind: fc.constantFrom(...messageKindSchema.options),
  senderId: fc.constantFrom(USER_ID, 'otherUser'),
  forwardedFromName: fc.constantFrom(undefined, '', 'Ada'),
});

function listAllowedActions(chat, message, memberRole) {
  const isAllowedByAction = {
    post: canPost(chat),
    pin: canPinMessages(chat),
    listMembers: canListMembers(chat),
    manageMember: canManageMember(chat.role, memberRole),
    delete: canDeleteForEveryone(chat, message, USER_ID),
    edit: canEditMessage(chat, message, USER_ID),
  };
  return Object.keys(isAllowedByAction).filter((action) => isAllowedByAction[action]);
}

describe('permissions', () => {
  it('allow a subscriber no action', () => {
    fc.assert(
      fc.property(messageArbitrary, roleArbitrary, (message, memberRole) => {
        expect(listAllowedActions({ type: 'channel', role: 'subscriber' }, message, memberRole)).toEqual([]);
      }),
    );
  });

  it.each([
    ['owner', 'admin'],
    ['admin', 'member'],
  ])('allow role %s every action of role %s', (higherRole, lowerRole) => {
    fc.assert(
      fc.property(messageArbitrary, roleArbitrary, (message, memberRole) => {
        expect(listAllowedActions({ type: 'group', role: higherRole }, message, memberRole)).toEqual(
          expect.arrayContaining(listAllowedActions({ type: 'group', role: lowerRole }, message, memberRole)),
        );
      }),
    );
  });

  it('never allow two members to manage each other', () => {
    fc.assert(
      fc.property(roleArbitrary, roleArbitrary, (firstRole, secondRole) => {
        expect(canManageMember(firstRole, secondRole) && canManageMember(secondRole, firstRole)).toBe(false);
      }),
    );
  });

  it("never allow an edit of another user's message", () => {
    fc.assert(
      fc.property(roleArbitrary, messageArbitrary, (role, message) => {
        expect(canEditMessage({ type: 'group', role }, message, 'thirdUser')).toBe(false);
      }),
    );
  });
});
