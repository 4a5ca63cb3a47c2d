import type { User } from '@messenger/protocol';
import { t } from '../../i18n/translate';
import type { AvatarSubject } from '../../ui/Avatar';

/** user is undefined while the profile is not cached. */
export function getUserName(user: User | undefined): string {
  if (!user) return t('users.unknown');
  if (user.isDeleted) return t('users.deleted');
  return user.contactName ?? (user.displayName === '' ? t('users.unnamed') : user.displayName);
}

export function getFirstName(user: User | undefined): string {
  const name = getUserName(user);
  return user?.displayName ? name.replace(/ .*/, '') : name;
}

export function getUserAvatar(user: User): AvatarSubject {
  return { id: user.id, name: getUserName(user), avatarKey: user.avatarKey };
}

export function formatUsername(username: string | null): string | undefined {
  return username ? `@${username}` : undefined;
}
