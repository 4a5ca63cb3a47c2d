import { ApiError, type ClientEvents } from '@messenger/protocol';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { toApiError } from '../http/error-handler';
import type { GatewaySocket } from './gateway-types';

/** Returns the payload of the acknowledgement. */
type EventHandler = (socket: GatewaySocket, payload: unknown) => Promise<object> | object;

export type EventHandlers<Events> = Record<keyof Events, EventHandler>;

export function parseEventPayload<Payload>(schema: z.ZodType<Payload>, payload: unknown): Payload {
  const result = schema.safeParse(payload);
  if (!result.success) throw new ApiError('validation_failed', z.prettifyError(result.error));
  return result.data;
}

function isAcknowledgement(value: unknown): value is (response: object) => void {
  return typeof value === 'function';
}

function hasHandler(
  handlers: EventHandlers<ClientEvents>,
  eventName: string,
): eventName is keyof ClientEvents {
  return Object.hasOwn(handlers, eventName);
}

/** Runs the handler of eventName, and acknowledges with its result or with `{ error }`. Never rejects. */
export async function dispatchEvent(
  context: ServerContext,
  handlers: EventHandlers<ClientEvents>,
  socket: GatewaySocket,
  eventName: string,
  eventArguments: unknown[],
): Promise<void> {
  const isKnownEvent = hasHandler(handlers, eventName);
  let response: object;
  let result = 'ok';
  try {
    await context.rateLimiter.consumePoint('socketEventPerSession', socket.data.sessionId);
    if (!isKnownEvent) throw new ApiError('route_not_found', `unknown event ${eventName}`);
    response = await handlers[eventName](socket, eventArguments[0]);
  } catch (error) {
    const apiError = toApiError(error, context.logger);
    response = apiError.toResponse();
    result = apiError.code;
  }
  context.metrics.socketEvents.inc({ event: isKnownEvent ? eventName : 'unknown', result });
  eventArguments.find(isAcknowledgement)?.(response);
}
