export interface TestResponse {
  status: number;
  headers: Record<string, string>;
  /** Parsed JSON, or a Buffer for any other content type. */
  body: unknown;
}

export interface TestClient {
  sendRequest: (path: string, init: RequestInit) => Promise<TestResponse>;
  get: (path: string, headers?: Record<string, string>) => Promise<TestResponse>;
  post: (path: string, body?: unknown) => Promise<TestResponse>;
  put: (path: string, body: unknown) => Promise<TestResponse>;
  delete: (path: string) => Promise<TestResponse>;
  postRaw: (path: string, contentType: string, body: string) => Promise<TestResponse>;
  /** Sends `fields` after the file, which is the harder order for a streaming parser. */
  postFile: (path: string, bytes: Uint8Array, fields?: Record<string, string>) => Promise<TestResponse>;
}

export function createTestClient(serverUrl: string, token?: string, cookie?: string): TestClient {
  async function sendRequest(path: string, init: RequestInit): Promise<TestResponse> {
    const request = new Request(serverUrl + path, init);
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    if (cookie) request.headers.set('Cookie', cookie);
    const response = await fetch(request);
    const isJson =
      request.method !== 'HEAD' && response.headers.get('Content-Type')?.startsWith('application/json');
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: Object.fromEntries(response.headers), body };
  }

  function sendJson(method: string, path: string, body: unknown): Promise<TestResponse> {
    return sendRequest(path, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  return {
    sendRequest,
    get: (path, headers) => sendRequest(path, { headers }),
    post: (path, body) => sendJson('POST', path, body),
    put: (path, body) => sendJson('PUT', path, body),
    delete: (path) => sendRequest(path, { method: 'DELETE' }),
    postRaw: (path, contentType, body) =>
      sendRequest(path, { method: 'POST', headers: { 'Content-Type': contentType }, body }),
    postFile(path, bytes, fields = {}) {
      const form = new FormData();
      form.append('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'scan.jpg');
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      return sendRequest(path, { method: 'POST', body: form });
    },
  };
}

/** The expected value of an error response, for `toMatchObject`. */
export function buildErrorResponse(status: number, code: string, fields?: object): object {
  return { status, body: { error: { code, ...(fields && { fields }) } } };
}
