import { once } from 'node:events';
import {
  Agent,
  createServer,
  type IncomingMessage,
  request as createRequest,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { WebSocket, WebSocketServer } from 'ws';

/** One HTTP request or response, or one socket frame. text is `METHOD /path` for HTTP, and the frame otherwise. */
export interface Packet {
  type: 'request' | 'response' | 'clientFrame' | 'serverFrame';
  text: string;
}

/** Resolves to 'drop' to lose the packet. The packet is delayed until it resolves. */
export type Interceptor = (packet: Packet) => Promise<'drop' | void> | 'drop' | void;

/** A loopback proxy between one device and the server, which can refuse, drop and delay traffic. */
export class NetworkProxy {
  url = '';
  /** Every packet so far, before interception. */
  readonly packets: Packet[] = [];

  private readonly interceptors = new Set<Interceptor>();
  // A connection of the global agent would outlive the proxy and delay the server's shutdown by 5 s.
  private readonly agent = new Agent({ keepAlive: true });
  private readonly sockets = new Set<Duplex>();
  private readonly webSocketServer = new WebSocketServer({ noServer: true });
  private readonly httpServer = createServer((request, response) => {
    this.forwardRequest(request, response).catch(() => response.destroy());
  });
  private isRefusing = false;

  constructor(public targetUrl: string) {}

  async start() {
    this.httpServer.on('connection', (socket) => {
      if (this.isRefusing) return socket.destroy();
      this.sockets.add(socket);
      socket.on('close', () => this.sockets.delete(socket));
    });
    this.httpServer.on('upgrade', (request, socket, head) => {
      this.webSocketServer.handleUpgrade(request, socket, head, (client) =>
        this.forwardWebSocket(request, client),
      );
    });
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
    return this;
  }

  /** Closes the open connections and refuses new ones. */
  refuseConnections() {
    this.isRefusing = true;
    this.sockets.forEach((socket) => socket.destroy());
  }

  acceptConnections() {
    this.isRefusing = false;
  }

  /** Returns a function that removes the interceptor. */
  addInterceptor(interceptor: Interceptor) {
    this.interceptors.add(interceptor);
    return () => void this.interceptors.delete(interceptor);
  }

  /** Holds the next matching packet, and resolves with functions that forward or lose it. Later packets pass it. */
  holdNextPacket(type: Packet['type'], pattern: RegExp) {
    return new Promise<{ releasePacket: () => void; dropPacket: () => void }>((resolveHeld) => {
      const removeInterceptor = this.addInterceptor((packet) => {
        if (packet.type !== type || !pattern.test(packet.text)) return;
        removeInterceptor();
        return new Promise((resolve) =>
          resolveHeld({ releasePacket: () => resolve(), dropPacket: () => resolve('drop') }),
        );
      });
    });
  }

  /** Resolves when the next matching packet has been lost. */
  async dropNextPacket(type: Packet['type'], pattern: RegExp) {
    (await this.holdNextPacket(type, pattern)).dropPacket();
  }

  async close() {
    this.refuseConnections();
    this.agent.destroy();
    await new Promise((resolve) => this.httpServer.close(resolve));
  }

  private async isDropped(packet: Packet) {
    this.packets.push(packet);
    const results = await Promise.all([...this.interceptors].map((interceptor) => interceptor(packet)));
    return results.includes('drop');
  }

  private async forwardRequest(request: IncomingMessage, response: ServerResponse) {
    const text = `${request.method} ${request.url}`;
    if (await this.isDropped({ type: 'request', text })) return response.destroy();
    const requestBody = Buffer.concat(await request.toArray());
    const serverRequest = createRequest(this.targetUrl + request.url, {
      agent: this.agent,
      method: request.method,
      headers: request.headers,
    });
    const [serverResponse] = await once(serverRequest.end(requestBody), 'response');
    const body = Buffer.concat(await serverResponse.toArray());
    if (await this.isDropped({ type: 'response', text })) return response.destroy();
    response.writeHead(serverResponse.statusCode, serverResponse.headers).end(body);
  }

  private forwardWebSocket(request: IncomingMessage, client: WebSocket) {
    const server = new WebSocket(this.targetUrl.replace('http', 'ws') + request.url);
    this.forwardFrames('clientFrame', client, server);
    this.forwardFrames('serverFrame', server, client);
  }

  private forwardFrames(type: Packet['type'], source: WebSocket, destination: WebSocket) {
    source.on('message', async (data) => {
      const text = data.toString();
      if (!(await this.isDropped({ type, text })) && destination.readyState === WebSocket.OPEN) {
        destination.send(text);
      }
    });
    source.on('close', () => destination.close());
    source.on('error', () => destination.terminate());
  }
}
