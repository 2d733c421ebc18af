import type { Connection } from '@berthbook/client/http-client';
import type { RealtimeClient, RealtimeListeners } from '@berthbook/client/realtime';
import type { SeafarerApi } from '@berthbook/client/seafarer/seafarer-api';

export type BackendConnection = Omit<Connection, 'serverUrl'>;

export interface Backend {
  serverUrl: string;
  createApi: (connection: BackendConnection) => SeafarerApi;
  connectRealtime: (connection: BackendConnection, listeners: RealtimeListeners) => Promise<RealtimeClient>;
}
