import type { LoginRequest, RegistrationRequest, Session } from '@berthbook/domain/schemas/auth';
import type { HttpClient } from '../http-client';

export interface AuthApi {
  registerUser: (request: RegistrationRequest) => Promise<Session>;
  logIn: (request: LoginRequest) => Promise<Session>;
  logOut: () => Promise<void>;
}

export function createAuthApi({ requestJson }: HttpClient): AuthApi {
  return {
    registerUser: (body) => requestJson('POST', '/auth/register', { body }),
    logIn: (body) => requestJson('POST', '/auth/login', { body }),
    logOut: () => requestJson('POST', '/auth/logout'),
  };
}
