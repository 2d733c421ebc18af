import { createAccountApi, type AccountApi } from '../account-api';
import { createHttpClient, type Connection } from '../http-client';
import { createAuthApi, type AuthApi } from './auth-api';
import { createHiringApi, type HiringApi } from './hiring-api';
import { createMessagesApi, type MessagesApi } from './messages-api';
import { createPrivacyApi, type PrivacyApi } from './privacy-api';
import { createRecordsApi, type RecordsApi } from './records-api';
import { createTransferApi, type TransferApi } from './transfer-api';

export type SeafarerApi = AuthApi &
  RecordsApi &
  HiringApi &
  MessagesApi &
  AccountApi &
  PrivacyApi &
  TransferApi;

export function createSeafarerApi(connection: Connection): SeafarerApi {
  const httpClient = createHttpClient(connection);
  return {
    ...createAuthApi(httpClient),
    ...createRecordsApi(httpClient),
    ...createHiringApi(httpClient),
    ...createMessagesApi(httpClient),
    ...createAccountApi(httpClient, ''),
    ...createPrivacyApi(httpClient),
    ...createTransferApi(httpClient),
  };
}
