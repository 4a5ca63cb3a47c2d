import type { StoryAudience, Visibility } from '@messenger/protocol';
import type { Generated, Selectable } from 'kysely';

export interface UserTables {
  users: {
    id: Generated<string>;
    email: string | null;
    isEmailVerified: Generated<boolean>;
    phone: string | null;
    passwordHash: string | null;
    displayName: Generated<string>;
    username: string | null;
    avatarKey: string | null;
    phoneVisible: Generated<Visibility>;
    lastSeenVisible: Generated<Visibility>;
    storyAudience: Generated<StoryAudience>;
    notifiesDirectChats: Generated<boolean>;
    notifiesGroups: Generated<boolean>;
    notifiesChannels: Generated<boolean>;
    notifiesGames: Generated<boolean>;
    showsPreviews: Generated<boolean>;
    isDeleted: Generated<boolean>;
    isSuspended: Generated<boolean>;
    createdAt: Date;
  };
}

export type UserRow = Selectable<UserTables['users']>;
