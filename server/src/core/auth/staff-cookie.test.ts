import { Hono } from 'hono';
import { expect, test } from 'vitest';
import { startStaffSession } from './staff-cookie';

const sessionStore = { findStaff: async () => ({}), createSession: async () => 'token' };

test.each([
  ['https://example.com', 'HttpOnly; Secure; SameSite=Strict'],
  ['http://localhost:3000', 'HttpOnly; SameSite=Strict'],
])('with PUBLIC_URL %s the cookie is %s', async (publicUrl, attributes) => {
  const services = { sessionStore, publicUrl: new URL(publicUrl) };
  const app = new Hono().get('/', async (c) => c.json(await startStaffSession(c, services, 'user-id')));
  expect((await app.request('/')).headers.get('Set-Cookie')).toContain(attributes);
});
