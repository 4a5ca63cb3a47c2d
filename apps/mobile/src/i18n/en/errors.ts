/** The keys are API error codes and outbox failure codes. A code without a key shows `unknown`. */
export const errors = {
  unknown: 'Something went wrong. Please try again.',
  network: 'Can’t reach the server. Check your connection.',
  retry_timeout: 'The server did not respond.',
  invalid_credentials: 'That login or password is not right.',
  invalid_code: 'That code is not right, or it has expired.',
  wrong_password: 'That password is not right.',
  login_taken: 'An account with this login already exists. Sign in instead.',
  username_taken: 'That username is taken.',
  not_a_member: 'You are not in this chat.',
  permission_denied: 'You don’t have permission to do that.',
  user_not_found: 'That account no longer exists.',
  message_not_found: 'That message no longer exists.',
  payload_too_large: 'That is too large to send.',
  validation_failed: 'The server could not accept that.',
  rate_limited: 'Too many attempts. Please try again later.',
  mail_unavailable: 'We could not send the e-mail. Please try again later.',
} as const;
