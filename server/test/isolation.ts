import { expect } from "vitest";

/** Returns a `checkIsolation` that expects 404 when the outsider requests the owner's resource. */
export function expectNotFound(createResource, sendRequest) {
  return async (owner, outsider) => {
    const resource = await createResource(owner);

    expect((await sendRequest(outsider, resource)).status).toBe(404);
  };
}
