import { ApiError } from '@messenger/protocol';
import { NetworkError, parseApiError } from '../../api/errors';
import { REQUEST_TIMEOUT_MS } from '../../api/send-request';
import type { ClientContext } from '../../client';
import { Timer } from '../../clock';
import { DeviceMediaError, type TransferRequest, type TransferResponse } from './device-files';

/** The user cancelled the transfer, or the client stopped. */
export class TransferCancelledError extends Error {
  override readonly name = 'TransferCancelledError';
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new TransferCancelledError('the signal of the transfer is aborted');
}

/** Settles like operation, or rejects as soon as signal aborts. */
export function rejectOnCancel<Result>(operation: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectOperation = (): void => reject(new TransferCancelledError('signal aborted the operation'));
    if (signal.aborted) rejectOperation();
    signal.addEventListener('abort', rejectOperation);
    operation.finally(() => signal.removeEventListener('abort', rejectOperation)).then(resolve, reject);
  });
}

function parseResponseError({ status, body = '' }: TransferResponse): Error {
  const message = `the transfer returned status ${status}`;
  // A native download reports only the status of a failed response.
  if (status === 401) return new ApiError('invalid_access_token', message);
  if (status === 404) return new ApiError('media_not_found', message);
  try {
    return parseApiError(JSON.parse(body)) ?? new NetworkError(message);
  } catch (error) {
    return new NetworkError(message, { cause: error });
  }
}

interface Transfer extends Pick<TransferRequest, 'signal' | 'onProgress'> {
  urlPath: string;
  sendRequest: (request: TransferRequest) => Promise<TransferResponse>;
}

async function sendWithStallTimeout(
  { serverUrl, clock, isForeground }: ClientContext,
  { urlPath, signal, onProgress, sendRequest }: Transfer,
  bearerToken: string,
): Promise<TransferResponse> {
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  const stallTimer = new Timer(clock);
  // A suspended app receives no progress events, while iOS continues its upload.
  const restartStallTimer = (): void =>
    isForeground.value ? stallTimer.scheduleCallback(REQUEST_TIMEOUT_MS, abortRequest) : stallTimer.cancel();
  const subscription = isForeground.subscribe(restartStallTimer);
  signal.addEventListener('abort', abortRequest);
  try {
    throwIfCancelled(signal);
    return await sendRequest({
      url: serverUrl + urlPath,
      headers: { authorization: `Bearer ${bearerToken}` },
      signal: abortController.signal,
      onProgress(transferredBytes, totalBytes) {
        if (subscription.closed) return;
        restartStallTimer();
        onProgress(transferredBytes, totalBytes);
      },
    });
  } catch (error) {
    throwIfCancelled(signal);
    if (error instanceof DeviceMediaError) throw error;
    throw new NetworkError(`the transfer of ${urlPath} was interrupted`, { cause: error });
  } finally {
    signal.removeEventListener('abort', abortRequest);
    subscription.unsubscribe();
    stallTimer.cancel();
  }
}

/** Runs one request. It times out after REQUEST_TIMEOUT_MS in the foreground without progress. */
export async function runTransferWithToken(
  context: ClientContext,
  bearerToken: string,
  transfer: Transfer,
): Promise<void> {
  const response = await sendWithStallTimeout(context, transfer, bearerToken);
  if (response.status < 200 || response.status >= 300) throw parseResponseError(response);
}

/** Like runTransferWithToken, with the session's access token. */
export function runTransfer(context: ClientContext, transfer: Transfer): Promise<void> {
  return context.api.withAccessToken((accessToken) => runTransferWithToken(context, accessToken, transfer));
}
