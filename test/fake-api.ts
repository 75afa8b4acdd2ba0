import axios from "axios";

export function buildSyncPage(items) {
  return { items, cursor: "cursor", isFullSync: true };
}

export function buildErrorResponse(status, code, details = {}) {
  return { errorStatus: status, code, message: code, details };
}

/**
 * Answers requests from `handlers`, keyed like "GET /assets", and returns the list of requests made.
 * A request without a handler fails as if the phone were offline.
 */
export function installFakeApi(handlers) {
  const requests = [];
  axios.defaults.adapter = async (config) => {
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      query: config.params,
      body,
    };
    requests.push(request);
    if (!handlers[request.route]) throw new Error(`no handler for ${request.route}`);

    const data = await handlers[request.route](request);
    return { status: data?.errorStatus ?? 200, data, headers: {}, config };
  };
  return requests;
}

/** Replaces WebSocket, and returns the list of sockets that the app opens. */
export function installFakeSocket() {
  const sockets = [];
  globalThis.WebSocket = class {
    constructor() {
      sockets.push(this);
    }
    send() {}
    close() {}
  };
  return sockets;
}
