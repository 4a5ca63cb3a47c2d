import { canCompose } from '../../src/features/chats/can-compose';

it.each([
  ['a group member', { role: 'member', peer: null }, true],
  ['a subscriber', { role: 'subscriber', peer: null }, false],
  ['a blocked peer', { role: 'member', peer: { isBlocked: true } }, false],
  ['a deleted peer', { role: 'member', peer: { isDeleted: true } }, false],
])('decides canCompose for %s', (_title, chat, expected) => {
  expect(canCompose(chat)).toBe(expected);
});
