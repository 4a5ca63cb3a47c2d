/** Returns a client of server's HTTP API. Without accessToken, its requests are anonymous. */
export function createHttpClient(server, accessToken?, defaultHeaders = {}) {
  const authorization = accessToken ? { authorization: `Bearer ${accessToken}` } : {};

  /** Sends body unchanged. Returns `{ status, body, errorCode }`. The body of a redirect is `{ location }`. */
  async function sendRawRequest(method, path, { body, headers } = {}) {
    const contentType = body === undefined ? {} : { 'content-type': 'application/json' };
    const response = await fetch(server.url + path, {
      method,
      body,
      redirect: 'manual',
      headers: { ...authorization, ...contentType, ...defaultHeaders, ...headers },
    });
    const location = response.headers.get('location');
    const isDownload = response.headers.has('accept-ranges');
    const responseBody = location ? { location } : await (isDownload ? response.blob() : response.json());
    return { status: response.status, body: responseBody, errorCode: responseBody.error?.code };
  }

  /** Calls an endpoint of @messenger/protocol. Returns `{ status, body, errorCode }`. */
  function sendRequest(endpoint, { params, querystring, body } = {}) {
    const path = endpoint.url.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
    const query = querystring ? `?${new URLSearchParams(querystring)}` : '';
    return sendRawRequest(endpoint.method, path + query, { body: JSON.stringify(body) });
  }

  /** Returns the response body, and throws unless the status is 200. */
  async function callEndpoint(endpoint, request?) {
    const { status, body } = await sendRequest(endpoint, request);
    if (status !== 200) {
      throw new Error(`${endpoint.method} ${endpoint.url} returned ${status}: ${JSON.stringify(body)}`);
    }
    return body;
  }

  return { sendRawRequest, sendRequest, callEndpoint };
}
