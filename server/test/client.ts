import supertest from "supertest";
import { testServer } from "./test-server.ts";

/** Returns `session` with request methods that send its access token. */
export function createClient(session = {}, serverUrl = testServer.url) {
  function sendRequest(method, path, body?) {
    const headers = session.accessToken ? { Authorization: `Bearer ${session.accessToken}` } : {};
    return supertest(serverUrl)[method](path).set(headers).send(body);
  }

  return {
    ...session,
    sendRequest,
    get: (path) => sendRequest("get", path),
    post: (path, body?) => sendRequest("post", path, body),
    put: (path, body?) => sendRequest("put", path, body),
    patch: (path, body?) => sendRequest("patch", path, body),
    delete: (path, body?) => sendRequest("delete", path, body),
  };
}

export const anonymous = createClient();

/** For set-up steps: returns the response body, and throws when the request failed. */
export async function getBody(request) {
  const response = await request;
  if (!response.ok)
    throw new Error(
      `${request.method} ${request.url} answered ${response.status}: ${response.text}`,
    );
  return response.body;
}
