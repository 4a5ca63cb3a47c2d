import { saveContact } from '../../src/features/contacts/contacts';
import { DEMO_ACCOUNTS, type DemoUser } from './demo-accounts';
import type { Seeder } from './seeder';

const CONTACT_LISTS: [DemoUser, DemoUser[]][] = [
  ['alex', ['maya', 'leo', 'irina', 'sam']],
  ['maya', ['alex', 'leo', 'sam']],
  ['leo', ['alex', 'maya', 'irina']],
  ['irina', ['alex', 'leo']],
  ['sam', ['alex', 'maya']],
];

export async function seedContacts({ context, userIds }: Seeder): Promise<void> {
  for (const [owner, contacts] of CONTACT_LISTS) {
    for (const contact of contacts) {
      await saveContact(context, userIds[owner], userIds[contact], DEMO_ACCOUNTS[contact].displayName);
    }
  }
}
