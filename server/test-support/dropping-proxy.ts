import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

interface DroppingProxy {
  url: string;
  /** The bytes forwarded from clients to the target, HTTP headers included. */
  getForwardedBytes: () => number;
  getReturnedBytes: () => number;
  getDropCount: () => number;
  /** The next drop comes a whole interval later. */
  resetCounts: () => void;
  close: () => Promise<void>;
}

/** A loopback TCP proxy that drops the sending connection each time `dropIntervalBytes` have gone upstream. */
export async function startDroppingProxy(
  targetUrl: string,
  dropIntervalBytes: number,
): Promise<DroppingProxy> {
  const { hostname, port } = new URL(targetUrl);
  const openSockets = new Set<Socket>();
  let forwardedBytes = 0;
  let returnedBytes = 0;

  const proxy = createServer((clientSocket) => {
    const targetSocket = connect(Number(port), hostname);
    for (const socket of [clientSocket, targetSocket]) {
      openSockets.add(socket);
      socket.on('close', () => openSockets.delete(socket));
      socket.on('error', () => clientSocket.destroy());
    }
    targetSocket.pipe(clientSocket);
    targetSocket.on('data', (chunk: Buffer) => (returnedBytes += chunk.length));
    clientSocket.on('close', () => targetSocket.end().resume());
    clientSocket.on('data', (chunk: Buffer) => {
      const bytesUntilDrop = dropIntervalBytes - (forwardedBytes % dropIntervalBytes);
      const forwardedChunk = chunk.subarray(0, bytesUntilDrop);
      forwardedBytes += forwardedChunk.length;
      targetSocket.write(forwardedChunk);
      if (forwardedChunk.length === bytesUntilDrop) clientSocket.resetAndDestroy();
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    getForwardedBytes: () => forwardedBytes,
    getReturnedBytes: () => returnedBytes,
    resetCounts() {
      forwardedBytes = 0;
      returnedBytes = 0;
    },
    getDropCount: () => Math.floor(forwardedBytes / dropIntervalBytes),

    async close() {
      for (const socket of openSockets) socket.destroy();
      await once(proxy.close(), 'close');
    },
  };
}
