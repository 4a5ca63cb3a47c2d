import type { User } from '@messenger/protocol';
import { t } from '../../i18n/translate';
import type { AvatarSubject } from '../../ui/Avatar';

export function getUserName(user: User): string {
  return user.displayName === '' ? t('users.unnamed') : user.displayName;
}

export function getUserAvatar(user: User): AvatarSubject {
  return { id: user.id, name: getUserName(user) };
}

export function formatUsername(username: string | null): string | undefined {
  return username ? `@${username}` : undefined;
}
