import { z } from 'zod';

/** Every error code of the API, with its HTTP status. Socket acknowledgements use the same codes. */
export const STATUS_BY_ERROR_CODE = {
  malformed_request: 400,
  invalid_access_token: 401,
  invalid_refresh_token: 401,
  invalid_credentials: 401,
  invalid_code: 401,
  wrong_password: 403,
  account_suspended: 403,
  not_a_member: 403,
  not_a_player: 403,
  permission_denied: 403,
  blocked: 403,
  edit_period_expired: 403,
  route_not_found: 404,
  invite_not_found: 404,
  user_not_found: 404,
  message_not_found: 404,
  media_not_found: 404,
  story_not_found: 404,
  game_not_found: 404,
  target_not_found: 404,
  call_not_found: 404,
  upload_incomplete: 409,
  already_in_call: 409,
  login_taken: 409,
  last_login: 409,
  username_taken: 409,
  client_id_reused: 409,
  group_full: 409,
  too_many_contacts: 409,
  too_many_uploads: 409,
  upload_limit_reached: 409,
  too_many_stories: 409,
  game_in_progress: 409,
  game_full: 409,
  too_few_players: 409,
  wrong_game_phase: 409,
  not_your_turn: 409,
  wrong_move_number: 409,
  target_eliminated: 409,
  cell_already_marked: 409,
  payload_too_large: 413,
  file_too_large: 413,
  photo_too_large: 413,
  storage_full: 413,
  validation_failed: 422,
  invalid_fleet: 422,
  cell_off_grid: 422,
  target_is_self: 422,
  invalid_media: 422,
  too_many_pixels: 422,
  video_too_long: 422,
  video_editing_unavailable: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

// code is a string rather than an enum, so that an installed app can parse a code from a newer server.
export const errorResponseSchema = z
  .object({ error: z.object({ code: z.string(), message: z.string() }) })
  .meta({ id: 'ErrorResponse' });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(STATUS_BY_ERROR_CODE, code);
}

/** An error that the server reports to its caller. The server throws it and the client rethrows it. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
  }

  toResponse(): ErrorResponse {
    return { error: { code: this.code, message: this.message } };
  }
}
