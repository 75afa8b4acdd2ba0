import type { AxiosRequestConfig } from "axios";
import type { paths } from "./schema";
import type { SendRequest } from "./transport";

type Method = "get" | "post" | "put" | "patch" | "delete";

type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: object } ? P : never;
}[keyof paths];

type JsonContent<Body> = { content: { "application/json": Body } };

type ResponseBody<Operation> = Operation extends { responses: { 200: JsonContent<infer Body> } }
  ? Body
  : Operation extends { responses: { 201: JsonContent<infer Body> } }
    ? Body
    : unknown;

interface RequestOptions<Operation> {
  path?: Operation extends { parameters: { path: infer Parameters } } ? Parameters : never;
  query?: Operation extends { parameters: { query?: infer Query } } ? Query : never;
  body?: Operation extends { requestBody: JsonContent<infer Body> } ? Body : FormData;
  config?: AxiosRequestConfig;
}

/** Typed by the server's OpenAPI file: `api.get("/assets/{id}", { path: { id } })`. */
export type ApiClient = {
  [M in Method]: <P extends PathWith<M>>(
    path: P,
    options?: RequestOptions<paths[P][M]>,
  ) => Promise<ResponseBody<paths[P][M]>>;
};

interface UntypedOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  config?: AxiosRequestConfig;
}

export function createApiClient(sendRequest: SendRequest): ApiClient {
  function bindMethod<M extends Method>(method: M): ApiClient[M] {
    function sendOperation(
      pathTemplate: string,
      { path = {}, query, body, config }: UntypedOptions = {},
    ): Promise<unknown> {
      const url = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
        encodeURIComponent(path[name] ?? ""),
      );
      // Without this header, axios sends FormData as URL-encoded on Android.
      const headers = body instanceof FormData ? { "Content-Type": "multipart/form-data" } : {};
      return sendRequest({ method, url, headers, params: query, data: body, ...config });
    }
    return sendOperation as ApiClient[M];
  }

  return {
    get: bindMethod("get"),
    post: bindMethod("post"),
    put: bindMethod("put"),
    patch: bindMethod("patch"),
    delete: bindMethod("delete"),
  };
}
