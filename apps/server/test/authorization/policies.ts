// A policy maps each actor to its expected result: 'allowed', 'ignored' (a success without effect) or an error code.

export const EVERYONE = {
  anonymous: 'allowed',
  nonMember: 'allowed',
  removedMember: 'allowed',
  subscriber: 'allowed',
  member: 'allowed',
  admin: 'allowed',
};

export const SIGNED_IN_USERS = { ...EVERYONE, anonymous: 'invalid_access_token' };

/** Expects the same result for every signed-in actor, as for a resource that belongs to none of them. */
export function createSignedInPolicy(result) {
  return {
    ...SIGNED_IN_USERS,
    nonMember: result,
    removedMember: result,
    subscriber: result,
    member: result,
    admin: result,
  };
}

export const MEMBERS = { ...SIGNED_IN_USERS, nonMember: 'not_a_member', removedMember: 'not_a_member' };

/** For a request that lists several chats, and skips those of which the actor is not a member. */
export const MEMBERS_PER_CHAT = { ...SIGNED_IN_USERS, nonMember: 'ignored', removedMember: 'ignored' };

export const MEMBERS_EXCEPT_SUBSCRIBERS = { ...MEMBERS, subscriber: 'permission_denied' };

export const ADMINS = { ...MEMBERS_EXCEPT_SUBSCRIBERS, member: 'permission_denied' };

export const OWNER = { ...ADMINS, admin: 'permission_denied' };
