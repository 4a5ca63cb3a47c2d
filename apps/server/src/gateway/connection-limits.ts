import type { ServerContext } from '../context';
import { RATE_LIMITS } from '../rate-limiter';
import type { GatewaySocket } from './gateway-types';

type Connection = GatewaySocket['conn'];

interface Packet {
  data?: string | Buffer;
}

/** The total length of the packets that can wait behind a write that the client has not read. */
export const MAX_BACKLOG_LENGTH = 8 * 1024 ** 2;

// Far above the rate limit, so that a client that backs off after rate_limited keeps its connection.
export const FLOOD_PACKET_COUNT = 5 * RATE_LIMITS.socketEventPerSession.points;
const FLOOD_WINDOW_MS = RATE_LIMITS.socketEventPerSession.duration * 1000;
/** A packet counts once more for each multiple of this length, because parsing it takes longer. */
const FLOOD_PACKET_LENGTH = 8 * 1024;

const CLOSE_TIMEOUT_MS = 2000;

function getPacketLength(packet: Packet): number {
  return packet.data?.length ?? 0;
}

function watchBacklog(connection: Connection, onLimitExceeded: () => void): void {
  let backlogLength = 0;
  connection.on('packetCreate', (packet: Packet) => {
    backlogLength += getPacketLength(packet);
    if (backlogLength > MAX_BACKLOG_LENGTH) onLimitExceeded();
  });
  // Engine.IO flushes its buffer only after the operating system has accepted the previous write.
  connection.on('flush', () => {
    backlogLength = 0;
  });
}

function watchPacketRate(connection: Connection, maxPacketCount: number, onLimitExceeded: () => void): void {
  let windowEndsAt = 0;
  let packetCount = 0;
  connection.on('packet', (packet: Packet) => {
    const now = performance.now();
    if (now >= windowEndsAt) {
      windowEndsAt = now + FLOOD_WINDOW_MS;
      packetCount = 0;
    }
    packetCount += 1 + Math.floor(getPacketLength(packet) / FLOOD_PACKET_LENGTH);
    if (packetCount > maxPacketCount) onLimitExceeded();
  });
}

/** Drops connection if its client stops reading or floods packets, before or after it authenticates. */
export function enforceConnectionLimits(
  { config, logger, metrics }: ServerContext,
  connection: Connection,
): void {
  const tcpSocket = connection.request.socket;

  function dropConnection(reason: 'backlog' | 'flood'): void {
    logger.info({ reason }, 'connection dropped');
    metrics.droppedConnections.inc({ reason });
    connection.close(true);
    tcpSocket.destroy();
  }

  watchBacklog(connection, () => dropConnection('backlog'));
  watchPacketRate(connection, FLOOD_PACKET_COUNT * config.RATE_LIMIT_MULTIPLIER, () =>
    dropConnection('flood'),
  );
  // ws waits 30 s for the close frame of an unreachable client, which would delay a shutdown.
  connection.once('close', () => setTimeout(() => tcpSocket.destroy(), CLOSE_TIMEOUT_MS).unref());
}
