/** A JSON client that resolves with `{ status, headers, body }` for every status. */
export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  return {
    sendRequest,
    get: (path: string, headers?: object) => sendRequest('GET', path, undefined, headers),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

/** For set-up steps: returns the body of a 2xx response, and throws on any other. */
export async function requireSuccess(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 300) throw new Error(`Expected a 2xx status, received ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** The expected value of `expect(response).toMatchObject(…)` for an error response. */
export function buildErrorResponse(status: number, code: string) {
  return { status, body: { error: { code } } };
}
