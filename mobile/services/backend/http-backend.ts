import { createSeafarerApi } from '@berthbook/client/seafarer/seafarer-api';
import type { Backend } from './backend';

export function createHttpBackend(serverUrl: string): Backend {
  return {
    serverUrl,
    createApi: (connection) => createSeafarerApi({ ...connection, serverUrl }),
    connectRealtime: async (connection, listeners) => {
      const socketClient = await import('@berthbook/client/socket-client');
      return socketClient.connectRealtime({ ...connection, serverUrl }, listeners);
    },
  };
}
