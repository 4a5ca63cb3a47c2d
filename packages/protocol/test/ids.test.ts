import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDirectChatId, getMessageId, idSchema } from '../src';

const distinctIds = fc.uniqueArray(fc.uuid({ version: 4 }), { minLength: 3, maxLength: 3 });

function checkIdProperty(assertion) {
  fc.assert(fc.property(distinctIds, (ids) => assertion(...ids)));
}

describe('idSchema', () => {
  it('converts an id to lower case', () => {
    checkIdProperty((id) => {
      expect(idSchema.parse(id.toUpperCase())).toBe(id);
    });
  });

  it.each(['', 'me', '6f1c3d0a52b74c8e9a417d2e8b95c3f6', 1, null])('rejects %j', (input) => {
    expect(idSchema.safeParse(input).success).toBe(false);
  });
});

describe('getDirectChatId', () => {
  it('is commutative', () => {
    checkIdProperty((userId, peerId) => {
      expect(getDirectChatId(userId, peerId)).toBe(getDirectChatId(peerId, userId));
    });
  });

  it('differs between pairs of users', () => {
    checkIdProperty((userId, peerId, otherPeerId) => {
      expect(getDirectChatId(userId, peerId)).not.toBe(getDirectChatId(userId, otherPeerId));
    });
  });
});

describe('getMessageId', () => {
  it('returns a valid id', () => {
    checkIdProperty((senderId, clientId) => {
      expect(idSchema.safeParse(getMessageId(senderId, clientId)).success).toBe(true);
    });
  });

  it('differs between senders that use the same clientId', () => {
    checkIdProperty((senderId, otherSenderId, clientId) => {
      expect(getMessageId(senderId, clientId)).not.toBe(getMessageId(otherSenderId, clientId));
    });
  });

  it('differs between the clientIds of one sender', () => {
    checkIdProperty((senderId, clientId, otherClientId) => {
      expect(getMessageId(senderId, clientId)).not.toBe(getMessageId(senderId, otherClientId));
    });
  });
});
