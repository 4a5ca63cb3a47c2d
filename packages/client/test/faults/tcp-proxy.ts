import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** The network path of one device. Like a load balancer, it sends each new connection to the next server port. */
export class TcpProxy {
  url;
  private readonly listener = createServer({ noDelay: true }, (socket) => this.forwardConnection(socket));
  /** Maps each socket to the direction of the data that is read from it: 'toServer' or 'toClient'. */
  private readonly directionBySocket = new Map();
  private stalledDirections = [];
  private connectionCount = 0;

  constructor(private readonly serverPorts) {}

  async start() {
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.listener.address().port}`;
    return this;
  }

  /** Open and new connections carry no data in these directions, and stay open. */
  setStalledDirections(directions) {
    this.stalledDirections = directions;
    for (const [socket, direction] of this.directionBySocket) {
      if (directions.includes(direction)) socket.pause();
      else socket.resume();
    }
  }

  /** Stalled data is lost. */
  cutConnections() {
    for (const socket of this.directionBySocket.keys()) socket.destroy();
  }

  async close() {
    this.cutConnections();
    await once(this.listener.close(), 'close');
  }

  private forwardConnection(clientSocket) {
    this.connectionCount += 1;
    const port = this.serverPorts[this.connectionCount % this.serverPorts.length];
    const serverSocket = connect({ host: '127.0.0.1', port, noDelay: true });
    this.forwardData(clientSocket, serverSocket, 'toServer');
    this.forwardData(serverSocket, clientSocket, 'toClient');
  }

  private forwardData(source, destination, direction) {
    this.directionBySocket.set(source, direction);
    // pipe() would resume a stalled source when its destination drains.
    source.on('data', (chunk) => destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      this.directionBySocket.delete(source);
      destination.end();
    });
    if (this.stalledDirections.includes(direction)) source.pause();
  }
}
