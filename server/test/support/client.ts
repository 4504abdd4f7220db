import supertest from 'supertest';

export type Client = ReturnType<typeof createClient>;

export function createClient(url: string, token?: string) {
  function send(method: string, path: string, body?: object | string) {
    const request = supertest(url)[method](path).send(body);
    return token ? request.auth(token, {type: 'bearer'}) : request;
  }

  async function getBody(path: string) {
    const response = await send('get', path).expect(200);
    return response.body;
  }

  return {
    url,
    token,
    send,
    get: (path: string) => send('get', path),
    post: (path: string, body?: object) => send('post', path, body),
    put: (path: string, body?: object | string) => send('put', path, body),
    delete: (path: string) => send('delete', path),
    getBody,
    getItems: async (path: string) => (await getBody(path)).items,
  };
}

/** Returns the status and, for an error, its code: `200` or `409 handle_taken`. */
export function getOutcome({status, body}): string {
  return status < 400 ? String(status) : `${status} ${body.code}`;
}
