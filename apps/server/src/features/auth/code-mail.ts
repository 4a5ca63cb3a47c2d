import type { Mail } from '../../adapters/smtp-mailer';
import type { StoredCodePurpose } from './tables';

const ACTION_BY_PURPOSE: Record<StoredCodePurpose, string> = {
  verifyEmail: 'confirm your e-mail address',
  changeEmail: 'use this e-mail address for your account',
  signIn: 'sign in',
  resetPassword: 'choose a new password',
};

export function buildCodeMail(email: string, purpose: StoredCodePurpose, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Messaging Stories code`,
    text: [
      `Enter ${code} in the app to ${ACTION_BY_PURPOSE[purpose]}.`,
      'The code works once, for 10 minutes. Never share it with anyone.',
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}
