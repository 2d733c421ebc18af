import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { sign } from 'hono/jwt';
import { z } from 'zod';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const ASSERTION_LIFETIME_SECONDS = 3600;
const RENEWAL_MARGIN_SECONDS = 300;
const REQUEST_TIMEOUT_MS = 10_000;

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
export type ServiceAccount = z.output<typeof serviceAccountSchema>;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export interface AccessToken {
  value: string;
  /** Epoch milliseconds. */
  renewAt: number;
}

export function readServiceAccount(path: string): ServiceAccount {
  const json = readFileSync(path, 'utf8');
  try {
    const serviceAccount = serviceAccountSchema.parse(JSON.parse(json));
    // Parsing the key here reports a damaged one at start-up instead of at the first push.
    createPrivateKey(serviceAccount.private_key);
    return serviceAccount;
  } catch {
    // The cause is omitted because a JSON syntax error quotes the file's content.
    throw new Error(`${path} is not a Google service account key in JSON format`);
  }
}

/** The JWT bearer grant of RFC 7523. It contacts only the account's `token_uri`. */
export async function fetchAccessToken(serviceAccount: ServiceAccount): Promise<AccessToken> {
  const issuedAt = Math.floor(Date.now() / 1000);
  const claims = {
    iss: serviceAccount.client_email,
    aud: serviceAccount.token_uri,
    scope: MESSAGING_SCOPE,
    iat: issuedAt,
    exp: issuedAt + ASSERTION_LIFETIME_SECONDS,
  };
  const response = await fetch(serviceAccount.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion: await sign(claims, serviceAccount.private_key, 'RS256'),
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`FCM access token request failed with status ${response.status}`);

  const token = tokenResponseSchema.parse(JSON.parse(responseText));
  return {
    value: token.access_token,
    renewAt: (issuedAt + token.expires_in - RENEWAL_MARGIN_SECONDS) * 1000,
  };
}
