import type {Server} from 'node:http';
import {WebSocketServer} from 'ws';
import type {Context} from '../context.ts';
import {CloseCode} from './closeCodes.ts';
import {LiveConnection} from './LiveConnection.ts';

export interface LiveServer {
  /** Stops accepting upgrades and drops every socket. */
  close(): void;
}

export function attachLiveServer(
  context: Context,
  httpServer: Server,
): LiveServer {
  const {limits} = context;
  const connections = new Set<LiveConnection>();
  const unauthenticated = new Set<LiveConnection>();

  const server = new WebSocketServer({
    server: httpServer,
    path: '/live',
    maxPayload: limits.frameBytes,
    clientTracking: false,
    // Upgrades bypass Express and its rate limits.
    verifyClient: (_info, respond) =>
      respond(unauthenticated.size < limits.unauthenticatedSockets, 429),
  });

  // ws re-emits the errors of `httpServer`.
  server.on('error', error =>
    context.logger.error({err: error}, 'HTTP server error'),
  );
  server.on('connection', (socket, request) => {
    const connection: LiveConnection = new LiveConnection(
      context,
      socket,
      request.socket,
      () => unauthenticated.delete(connection),
    );
    connections.add(connection);
    unauthenticated.add(connection);
    socket.on('close', () => {
      connections.delete(connection);
      unauthenticated.delete(connection);
    });
  });

  const heartbeatTimer = setInterval(
    () => connections.forEach(connection => connection.sendHeartbeat()),
    limits.heartbeatIntervalMs,
  );

  return {
    close() {
      clearInterval(heartbeatTimer);
      server.close();
      for (const {socket} of connections) {
        socket.close(CloseCode.SERVER_SHUTDOWN, 'Server shutdown');
        // A suspended phone would delay the closing handshake by 30 seconds.
        socket.terminate();
      }
    },
  };
}
