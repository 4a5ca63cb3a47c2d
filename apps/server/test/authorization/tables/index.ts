import { authRows } from './auth';
import { callRows } from './calls';
import { chatRows } from './chats';
import { contactRows } from './contacts';
import { gameRows } from './games';
import { healthRows } from './health';
import { mediaRows } from './media';
import { memberRows } from './members';
import { messageRows } from './messages';
import { notificationRows } from './notifications';
import { presenceRows } from './presence';
import { privacyRows } from './privacy';
import { storyRows } from './stories';
import { userRows } from './users';

/**
 * The fields of a row:
 * - endpoint or eventName: the operation.
 * - policy: the expected result for each actor.
 * - buildRequest(fixture), optional: returns a valid request or event payload.
 * - hasEffect(responseBody, fixture), optional: distinguishes 'allowed' from 'ignored'.
 * - variant, optional: distinguishes the rows of one operation in test titles.
 */
export const authorizationRows = [
  ...authRows,
  ...callRows,
  ...chatRows,
  ...contactRows,
  ...gameRows,
  ...healthRows,
  ...mediaRows,
  ...memberRows,
  ...messageRows,
  ...notificationRows,
  ...presenceRows,
  ...privacyRows,
  ...storyRows,
  ...userRows,
];
