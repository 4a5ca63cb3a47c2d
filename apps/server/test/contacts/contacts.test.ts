import { contactEndpoints, userEndpoints } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import { createTestUser, createUniquePhoneNumber, saveContact, setUpServer } from '../support';
import { getProfile } from '../support/account-settings';

const server = setUpServer();

function createUserWithPhone(columns = {}) {
  return createTestUser(server, { phone: createUniquePhoneNumber(), ...columns });
}

async function createContact() {
  const [owner, user] = await Promise.all([createUserWithPhone(), createUserWithPhone()]);
  await saveContact(owner, user);
  return { owner, user };
}

async function listContacts(owner) {
  return (await owner.callEndpoint(contactEndpoints.listContacts)).users;
}

describe('a contact', () => {
  it('is one-directional', async () => {
    const { owner, user } = await createContact();

    expect(await listContacts(owner)).toMatchObject([{ id: user.id }]);
    expect(await listContacts(user)).toEqual([]);
  });

  it('is renamed when it is saved again', async () => {
    const { owner, user } = await createContact();

    await saveContact(owner, user, 'Renamed');

    expect(await listContacts(owner)).toMatchObject([{ contactName: 'Renamed' }]);
  });

  it('is not listed after its removal', async () => {
    const { owner, user } = await createContact();

    await owner.callEndpoint(contactEndpoints.removeContact, { params: { userId: user.id } });

    expect(await listContacts(owner)).toEqual([]);
  });

  it("reveals only the owner's phone number", async () => {
    const { owner, user } = await createContact();

    expect((await getProfile(user, owner)).phone).toBe(owner.phone);
    expect((await getProfile(owner, user)).phone).toBeUndefined();
  });

  it('cannot be the owner', async () => {
    const owner = await createTestUser(server);

    await expect(saveContact(owner, owner)).rejects.toThrow('validation_failed');
  });
});

describe("a change of a contact's profile", () => {
  const request = { body: { displayName: 'Changed' } };

  it('emits userChanged to the owner', async () => {
    const { owner, user } = await createContact();
    const connection = await owner.connectSocket();

    await user.callEndpoint(userEndpoints.updateAccount, request);

    expect(await connection.listEvents('userChanged')).toEqual([{ userId: user.id }]);
  });

  it('changes the digest', async () => {
    const { owner, user } = await createContact();
    const previousResponse = await owner.callEndpoint(contactEndpoints.getContactsDigest);

    await user.callEndpoint(userEndpoints.updateAccount, request);

    expect(await owner.callEndpoint(contactEndpoints.getContactsDigest)).not.toEqual(previousResponse);
  });
});

describe('a phone number match', () => {
  async function matchPhoneNumbers(viewer, users) {
    const body = { phones: users.map((user) => user.phone) };
    return (await viewer.callEndpoint(contactEndpoints.matchPhoneNumbers, { body })).matches;
  }

  it('finds the users whose phoneVisible is not nobody', async () => {
    const users = await Promise.all(
      ['nobody', 'contacts', 'everyone'].map((phoneVisible) => createUserWithPhone({ phoneVisible })),
    );

    const matches = await matchPhoneNumbers(await createTestUser(server), users);

    expect(matches.map(({ phoneIndex, user }) => [phoneIndex, user.id]).sort()).toEqual([
      [1, users[1].id],
      [2, users[2].id],
    ]);
  });

  it('saves no contact', async () => {
    const viewer = await createTestUser(server);

    await matchPhoneNumbers(viewer, [await createUserWithPhone()]);

    expect(await listContacts(viewer)).toEqual([]);
  });
});
