import { createSeafarerApi } from '@berthbook/client/seafarer/seafarer-api';
import type { Backend } from './backend';

export function createHttpBackend(serverUrl: string): Backend {
  return {
    serverUrl,
    createApi: (connection) => createSeafarerApi({ ...connection, serverUrl }),
  };
}
