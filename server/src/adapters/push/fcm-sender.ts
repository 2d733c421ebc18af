import { z } from 'zod';
import { fetchAccessToken, type AccessToken, type ServiceAccount } from './google-access-token';
import { PUSH_TTL_SECONDS, type Push, type PushSender } from './push-sender';

/** The app creates the notification channel with this id. */
const CHANNEL_ID = 'messages';
const REQUEST_TIMEOUT_MS = 10_000;

const errorResponseSchema = z.object({
  error: z.object({
    message: z.string().default(''),
    details: z.array(
      z.object({
        errorCode: z.string().optional(),
        fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
      }),
    ),
  }),
});

interface FcmOptions {
  apiUrl: string;
  serviceAccount: ServiceAccount;
}

interface FcmError {
  errorCode: string | undefined;
  message: string;
  invalidFields: (string | undefined)[];
}

function buildMessage({ pushToken, threadId, title, body }: Push): object {
  return {
    token: pushToken,
    notification: { title, body },
    data: { threadId },
    android: {
      priority: 'HIGH',
      ttl: `${PUSH_TTL_SECONDS}s`,
      notification: { channel_id: CHANNEL_ID, tag: threadId },
    },
  };
}

async function readError(response: Response): Promise<FcmError> {
  // The body of a 502 is HTML.
  const body: unknown = await response.json().catch(() => null);
  const { message = '', details = [] } = errorResponseSchema.safeParse(body).data?.error ?? {};
  return {
    message,
    errorCode: details.find(({ errorCode }) => errorCode)?.errorCode,
    invalidFields: details.flatMap(({ fieldViolations }) => fieldViolations.map(({ field }) => field)),
  };
}

function isInvalidTokenError({ errorCode, message, invalidFields }: FcmError): boolean {
  // This code also reports a fault in the payload, which must not delete every user's token.
  if (errorCode === 'INVALID_ARGUMENT') {
    return invalidFields.includes('message.token') || message.includes('registration token');
  }
  return errorCode === 'UNREGISTERED' || errorCode === 'SENDER_ID_MISMATCH';
}

export function createFcmSender({ apiUrl, serviceAccount }: FcmOptions): PushSender {
  const sendUrl = new URL(`/v1/projects/${serviceAccount.project_id}/messages:send`, apiUrl);
  let accessToken: AccessToken | null = null;

  async function getAccessToken(): Promise<string> {
    if (!accessToken || Date.now() >= accessToken.renewAt)
      accessToken = await fetchAccessToken(serviceAccount);
    return accessToken.value;
  }

  return {
    async sendPush(push) {
      const response = await fetch(sendUrl, {
        method: 'POST',
        headers: { Authorization: `Bearer ${await getAccessToken()}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ message: buildMessage(push) }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (response.ok) {
        // An unread body would keep the connection from being reused.
        await response.arrayBuffer();
        return 'accepted';
      }
      if (response.status === 401) accessToken = null;
      const error = await readError(response);
      if (isInvalidTokenError(error)) return 'invalid_token';
      throw new Error(
        `FCM request failed with status ${response.status}: ${error.errorCode ?? 'no error code'}`,
      );
    },
  };
}
