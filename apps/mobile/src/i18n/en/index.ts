import { auth } from './auth';
import { chats } from './chats';
import { errors } from './errors';
import { general } from './general';
import { messages } from './messages';
import { settings } from './settings';
import { stories } from './stories';
import { users } from './users';

export const english = { auth, chats, errors, general, messages, settings, stories, users };
