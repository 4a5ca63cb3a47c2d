import {
  authEndpoints,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  type Session,
} from '@messenger/protocol';
import type { BehaviorSubject, Subscription } from 'rxjs';
import type { ClientDependencies } from '../dependencies';
import { hasErrorCode, NetworkError } from './errors';
import { sendRequest } from './send-request';

/** Sends requests as one session, and refreshes its access token when the server refuses it. */
export class ApiClient {
  private pendingRefresh?: Promise<void>;

  constructor(
    private readonly dependencies: Pick<ClientDependencies, 'serverUrl'>,
    private readonly session: BehaviorSubject<Session>,
    private readonly lifetime: Subscription,
    private readonly onSessionRevoked: () => void,
  ) {}

  getAccessToken(): string {
    return this.session.value.accessToken;
  }

  sendRequest<E extends Endpoint>(endpoint: E, request: EndpointRequest<E>): Promise<EndpointResponse<E>> {
    return this.withAccessToken((accessToken) =>
      sendRequest(this.dependencies, endpoint, request, accessToken),
    );
  }

  /** Runs operation, and runs it once more with a new token if it throws invalid_access_token. */
  async withAccessToken<Result>(operation: (accessToken: string) => Promise<Result>): Promise<Result> {
    const accessToken = this.getAccessToken();
    try {
      return await operation(accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_access_token')) throw error;
      if (accessToken === this.getAccessToken()) await this.refreshTokens();
      return operation(this.getAccessToken());
    }
  }

  /** Concurrent callers share one request. */
  refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.rotateTokens().finally(() => {
      this.pendingRefresh = undefined;
    });
    return this.pendingRefresh;
  }

  private async rotateTokens(): Promise<void> {
    // A stopped client cannot store the new tokens.
    if (this.lifetime.closed) throw new NetworkError('cannot refresh the tokens: the client is stopped');
    const { refreshToken } = this.session.value;
    try {
      const tokens = await sendRequest(this.dependencies, authEndpoints.refreshTokens, {
        body: { refreshToken },
      });
      this.session.next({ ...this.session.value, ...tokens });
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token')) this.onSessionRevoked();
      throw error;
    }
  }
}
