export function getOperationName({ endpoint, eventName }) {
  return endpoint ? `${endpoint.method} ${endpoint.url}` : eventName;
}

export function formatRowTitle(row) {
  return getOperationName(row) + (row.variant ? ` (${row.variant})` : '');
}

/** Returns the response body of row's endpoint, or the acknowledgement of its event. */
export async function sendOperation({ endpoint, eventName }, actor, request) {
  return endpoint ? (await actor.sendRequest(endpoint, request)).body : actor.emitEvent(eventName, request);
}
