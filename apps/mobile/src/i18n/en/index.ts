import { auth } from './auth';
import { blocks } from './blocks';
import { calls } from './calls';
import { chats } from './chats';
import { contacts } from './contacts';
import { effects } from './effects';
import { errors } from './errors';
import { games } from './games';
import { general } from './general';
import { lock } from './lock';
import { media } from './media';
import { mediaEditor } from './media-editor';
import { messages } from './messages';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { presence } from './presence';
import { recording } from './recording';
import { reports } from './reports';
import { settings } from './settings';
import { stickers } from './stickers';
import { stories } from './stories';
import { users } from './users';

export const english = {
  auth,
  blocks,
  calls,
  chats,
  contacts,
  effects,
  errors,
  games,
  general,
  lock,
  media,
  mediaEditor,
  messages,
  notifications,
  permissions,
  presence,
  recording,
  reports,
  settings,
  stickers,
  stories,
  users,
};
