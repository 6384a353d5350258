import assert from 'node:assert/strict';

/**
 * Calls the API. `get`, `post`, `put` and `delete` assert success and give the reply's body;
 * `call` gives `{status, body, headers}` whatever happens; `refused` asserts a refusal's code.
 */
export function createClient(app, headersOf = () => ({})) {
  async function call(method, url, payload, options = {}) {
    const headers = {...(await headersOf()), ...options.headers};
    const reply = await app.inject({...options, method, url, payload, headers});
    const isJson = reply.headers['content-type']?.includes('json');
    const body = isJson && reply.body ? reply.json() : reply.body;
    return {status: reply.statusCode, body, headers: reply.headers};
  }

  const succeed =
    method =>
    async (url, ...rest) => {
      const {status, body} = await call(method, url, ...rest);
      assert.ok(status < 300, `${method} ${url} gave ${status} ${JSON.stringify(body)}`);
      return body;
    };

  return {
    call,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
    async refused(code, ...request) {
      const {body} = await call(...request);
      assert.equal(body.code, code, `${request[0]} ${request[1]} gave ${JSON.stringify(body)}`);
      return body;
    },
  };
}
