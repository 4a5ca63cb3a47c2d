import type { ClientEvents, Handshake, ServerEvents } from '@messenger/protocol';
import { BehaviorSubject, filter } from 'rxjs';
import { io, type Socket } from 'socket.io-client';
import type { z } from 'zod';
import { Timer } from '../clock';
import type { ClientDependencies } from '../dependencies';
import type { ApiClient } from './api-client';
import { hasErrorCode, NetworkError, parseApiError } from './errors';
import { REQUEST_TIMEOUT_MS } from './send-request';

/** `refused` means that the server refused a freshly refreshed access token. */
export type ConnectionState = 'connecting' | 'connected' | 'offline' | 'refused';

const RECONNECT_DELAY_MS = 5000;

type EventPayload<Name extends keyof ClientEvents> = Parameters<ClientEvents[Name]>[0];

/** The session's socket. Socket.IO reconnects after a transport failure; this class reconnects after a refusal. */
export class GatewayConnection {
  readonly connectionStateChanged = new BehaviorSubject<ConnectionState>('connecting');
  /** Emits after each successful handshake. */
  readonly connected = this.connectionStateChanged.pipe(filter((state) => state === 'connected'));

  private readonly socket: Socket;
  private readonly reconnectTimer: Timer;
  private hasRefreshedToken = false;
  private isClosed = false;

  constructor(
    private readonly dependencies: ClientDependencies,
    private readonly api: ApiClient,
  ) {
    const { serverUrl, deviceKind, isForeground, clock } = dependencies;
    this.reconnectTimer = new Timer(clock);
    this.socket = io(serverUrl, {
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      auth: (sendHandshake) =>
        sendHandshake({
          accessToken: api.getAccessToken(),
          deviceKind,
          isForeground: isForeground.value,
        } satisfies Handshake),
    });
    this.socket.on('connect', () => {
      this.hasRefreshedToken = false;
      this.setState('connected');
    });
    this.socket.on('connect_error', (error) => void this.handleConnectError(error));
    this.socket.on('disconnect', (reason) => {
      this.setState('connecting');
      // The server disconnects a revoked session. The next handshake confirms the revocation.
      if (reason === 'io server disconnect') this.connect();
    });
  }

  isConnected(): boolean {
    return this.socket.connected;
  }

  /** Starts a handshake now, unless the socket is connected. Any reconnection delay is skipped. */
  connect(): void {
    if (this.isClosed || this.socket.connected) return;
    this.reconnectTimer.cancel();
    this.socket.disconnect().connect();
  }

  /** Replaces the connection. A change of network can break it without closing it. */
  reconnect(): void {
    this.socket.disconnect();
    this.connect();
  }

  close(): void {
    this.isClosed = true;
    this.reconnectTimer.cancel();
    this.socket.disconnect();
  }

  /** Calls listener with the validated payload of each event. An error is reported, and later events still arrive. */
  addEventListener<Payload>(
    eventName: keyof ServerEvents,
    schema: z.ZodType<Payload>,
    listener: (payload: Payload) => Promise<void> | void,
  ): void {
    this.socket.on(eventName, async (payload: unknown) => {
      try {
        await listener(schema.parse(payload));
      } catch (error) {
        if (!this.isClosed) this.dependencies.reportError(error);
      }
    });
  }

  /** Sends an event that is useless later, such as typing. It is dropped while the socket is disconnected. */
  emitEvent<Name extends keyof ClientEvents>(eventName: Name, payload: EventPayload<Name>): void {
    if (this.socket.connected) this.socket.emit<string>(eventName, payload);
  }

  /** Sends an event and validates its acknowledgement. Throws an ApiError or a NetworkError. */
  async sendRequest<Name extends keyof ClientEvents, Response>(
    eventName: Name,
    payload: EventPayload<Name>,
    responseSchema: z.ZodType<Response>,
  ): Promise<Response> {
    if (!this.socket.connected) {
      throw new NetworkError(`cannot send ${eventName}: the socket is disconnected`);
    }
    let response: unknown;
    try {
      response = await this.socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck<string>(eventName, payload);
    } catch (error) {
      throw new NetworkError(`${eventName} was not acknowledged`, { cause: error });
    }
    const apiError = parseApiError(response);
    if (apiError) throw apiError;
    return responseSchema.parse(response);
  }

  private setState(state: ConnectionState): void {
    if (state !== this.connectionStateChanged.value) this.connectionStateChanged.next(state);
  }

  private async handleConnectError(error: Error): Promise<void> {
    const isTokenRefused = 'data' in error && hasErrorCode(parseApiError(error.data), 'invalid_access_token');
    if (!isTokenRefused) {
      this.waitForServer();
    } else if (this.hasRefreshedToken) {
      this.hasRefreshedToken = false;
      this.setState('refused');
    } else {
      await this.reconnectWithNewToken();
    }
  }

  private async reconnectWithNewToken(): Promise<void> {
    try {
      await this.api.refreshTokens();
      this.hasRefreshedToken = true;
      this.connect();
    } catch {
      // ApiClient ends the session if the refresh token is rejected. Any other failure is retried.
      this.waitForServer();
    }
  }

  private waitForServer(): void {
    // A refreshed token can expire before the server is reachable again.
    this.hasRefreshedToken = false;
    this.setState('offline');
    if (!this.socket.active && !this.isClosed) {
      this.reconnectTimer.scheduleCallback(RECONNECT_DELAY_MS, () => this.connect());
    }
  }
}
