import { io } from 'socket.io-client';

/** Connects to the gateway and records every event. Rejects with the error code if the handshake is refused. */
export async function connectSocket(server, accessToken, handshake = {}) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { accessToken, deviceKind: 'phone', ...handshake },
    forceNew: true,
    reconnection: false,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

  return {
    socket,
    /** Returns the acknowledgement. */
    emitEvent: (eventName, ...payloads) => socket.emitWithAck(eventName, ...payloads),
    /** Returns the payload of each eventName event that the server has emitted to this socket so far. */
    async listEvents(eventName) {
      // The server acknowledges an unknown event too, and that packet follows all earlier ones.
      await socket.emitWithAck('roundTrip');
      return events.filter((event) => event.name === eventName).map((event) => event.payload);
    },
  };
}
