import type { AuthTables } from '../features/auth/tables';
import type { CallTables } from '../features/calls/tables';
import type { ChatTables } from '../features/chats/tables';
import type { ContactTables } from '../features/contacts/tables';
import type { GameTables } from '../features/games/tables';
import type { MediaTables } from '../features/media/tables';
import type { MessageTables } from '../features/messages/tables';
import type { NotificationTables } from '../features/notifications/tables';
import type { PresenceTables } from '../features/presence/tables';
import type { ReportTables } from '../features/reports/tables';
import type { SettingsTables } from '../features/settings/tables';
import type { StoryTables } from '../features/stories/tables';
import type { UserTables } from '../features/users/tables';

/** The schema after all migrations. Names are camelCase here and snake_case in SQL. */
export type Tables = AuthTables &
  CallTables &
  ChatTables &
  ContactTables &
  GameTables &
  MediaTables &
  MessageTables &
  NotificationTables &
  PresenceTables &
  ReportTables &
  SettingsTables &
  StoryTables &
  UserTables;
