import { createOfflineError } from '@berthbook/client/api-error';
import type { Connection } from '@berthbook/client/http-client';
import type { RealtimeClient } from '@berthbook/client/realtime';
import type { AuthApi } from '@berthbook/client/seafarer/auth-api';
import type { SeafarerApi } from '@berthbook/client/seafarer/seafarer-api';
import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { LIMITS } from '@berthbook/domain/limits';
import {
  loginSchema,
  registrationSchema,
  type LoginRequest,
  type RegistrationRequest,
  type Session,
  type User,
} from '@berthbook/domain/schemas/auth';
import { createMemoryAccountApi, PUBLIC_ACCOUNT_CALLS } from './account-api';
import { createApiError, parseRequest } from './api-errors';
import type { BackendPlatform } from './backend-platform';
import { guardCalls } from './guard-calls';
import { createMemoryHiring } from './hiring-api';
import { createMemoryMessaging, type MemoryMessaging } from './messaging';
import { createUserApi } from './user-api';

const UNREGISTERED_USER_NAME = 'Sample Seafarer';

interface Seafarer {
  user: User;
  api: Omit<SeafarerApi, keyof AuthApi> & MemoryMessaging;
  activateMembership: () => void;
}

interface MemoryBackend {
  serverUrl: string;
  createApi: (connection: Omit<Connection, 'serverUrl'>) => SeafarerApi;
  connectRealtime: (connection: Omit<Connection, 'serverUrl'>) => Promise<RealtimeClient>;
  /** Accepts every pending request to join the sample company. */
  activateMemberships: () => void;
}

/** Logs in any e-mail address with any password of the minimum length. Its state ends with the process. */
export function createMemoryBackend(platform: BackendPlatform): MemoryBackend {
  const seafarersByEmail = new Map<string, Seafarer>();
  const seafarersByToken = new Map<string, Seafarer>();
  // Supplies only the method names for a connection without a session: its guard rejects every call.
  const anonymousApi = buildSeafarer('', '').api;

  function buildSeafarer(email: string, fullName: string): Seafarer {
    const user = {
      id: platform.generateId(),
      email,
      createdAt: new Date().toISOString(),
      deletionRequestedAt: null,
      emailConfirmedAt: new Date().toISOString(),
      notificationsEnabled: true,
    };
    const { api, activateMembership } = createMemoryHiring(user.id, platform.generateId);
    return {
      user,
      api: {
        ...createUserApi(user.id, fullName, platform),
        ...api,
        ...createMemoryAccountApi(user, () => endSessions(user.id)),
        ...createMemoryMessaging(api, platform.generateId),
      },
      activateMembership,
    };
  }

  function createSeafarer(email: string, fullName: string): Seafarer {
    const seafarer = buildSeafarer(email, fullName);
    seafarersByEmail.set(email, seafarer);
    return seafarer;
  }

  function endSessions(userId: string): void {
    for (const [token, { user }] of seafarersByToken) {
      if (user.id === userId) seafarersByToken.delete(token);
    }
  }

  function startSession(seafarer: Seafarer): Session {
    const token = platform.generateId();
    seafarersByToken.set(token, seafarer);
    return { token, user: seafarer.user };
  }

  async function registerUser(request: RegistrationRequest): Promise<Session> {
    const { email, fullName } = parseRequest(registrationSchema, request);
    if (seafarersByEmail.has(email)) {
      throw createApiError(409, 'email_taken', { email: ERROR_MESSAGES.email_taken });
    }
    return startSession(createSeafarer(email, fullName));
  }

  async function logIn(request: LoginRequest): Promise<Session> {
    const { email, password } = parseRequest(loginSchema, request);
    if (password.length < LIMITS.passwordMinLength) throw createApiError(401, 'invalid_credentials');
    return startSession(seafarersByEmail.get(email) ?? createSeafarer(email, UNREGISTERED_USER_NAME));
  }

  function createApi({
    token = '',
    signal,
    onUnauthorized,
  }: Omit<Connection, 'serverUrl'>): SeafarerApi & MemoryMessaging {
    function assertAuthorized(): void {
      if (signal?.aborted) throw createOfflineError();
      if (seafarersByToken.has(token)) return;
      onUnauthorized?.();
      throw createApiError(401, 'unauthorized');
    }

    async function logOut(): Promise<void> {
      seafarersByToken.delete(token);
    }

    const userApi = seafarersByToken.get(token)?.api ?? anonymousApi;
    return {
      registerUser,
      logIn,
      ...guardCalls({ ...userApi, logOut }, assertAuthorized),
      ...PUBLIC_ACCOUNT_CALLS,
    };
  }

  return {
    serverUrl: '',
    createApi,
    connectRealtime: async (connection) => ({
      sendMessage: createApi(connection).sendMessage,
      reconnectNow: () => undefined,
    }),
    activateMemberships: () => seafarersByEmail.forEach((seafarer) => seafarer.activateMembership()),
  };
}
