import { auth } from './auth';
import { chats } from './chats';
import { contacts } from './contacts';
import { effects } from './effects';
import { errors } from './errors';
import { general } from './general';
import { mediaEditor } from './media-editor';
import { mediaPicker } from './media-picker';
import { messages } from './messages';
import { permissions } from './permissions';
import { presence } from './presence';
import { recording } from './recording';
import { settings } from './settings';
import { stickers } from './stickers';
import { stories } from './stories';
import { transfers } from './transfers';
import { users } from './users';
import { viewing } from './viewing';

export const english = {
  auth,
  chats,
  contacts,
  effects,
  errors,
  general,
  mediaEditor,
  mediaPicker,
  messages,
  permissions,
  presence,
  recording,
  settings,
  stickers,
  stories,
  transfers,
  users,
  viewing,
};
