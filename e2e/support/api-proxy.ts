import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback } from './listen-on-loopback.ts';

/** Starts the TCP proxy between one device and the server. Blocking it drops HTTP and WebSocket alike. */
export async function startApiProxy(serverPort: number) {
  const sockets = new Set<Socket>();
  let isBlocked = false;
  let byteCount = 0;

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (isBlocked) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const serverSocket = connect({ host: '127.0.0.1', port: serverPort, noDelay: true });
    pipeline(socket, serverSocket, socket, () => sockets.delete(socket));
    for (const source of [socket, serverSocket]) source.on('data', (chunk) => (byteCount += chunk.length));
  });

  function setBlocked(value: boolean) {
    isBlocked = value;
    if (isBlocked) sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: await listenOnLoopback(proxy),
    setBlocked,
    /** Returns the bytes forwarded so far, in both directions. */
    getByteCount: () => byteCount,
    close() {
      setBlocked(true);
      proxy.close();
    },
  };
}
