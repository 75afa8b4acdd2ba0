import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import { ApiError, NetworkError } from "./errors";

const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves with the response body, or rejects with an `ApiError` or a `NetworkError`. */
export type SendRequest = (config: AxiosRequestConfig) => Promise<unknown>;

function readResponse({ status, data, headers }: AxiosResponse): unknown {
  if (status >= 400 && typeof data?.code === "string") throw new ApiError(status, data);

  // A proxy's error page or a Wi-Fi sign-in page is not the server's answer.
  const isHtml = String(headers["content-type"]).startsWith("text/html");
  if (status >= 300 || isHtml)
    throw new NetworkError(`response with status ${status} is not from the API`);
  return data;
}

export function createTransport(apiUrl: string): SendRequest {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  return async (config) => {
    const response = await client.request(config).catch((error: Error) => {
      throw new NetworkError(`${config.method} ${config.url} failed: ${error.message}`);
    });
    return readResponse(response);
  };
}
