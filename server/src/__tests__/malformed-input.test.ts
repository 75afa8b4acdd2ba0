import { readFileSync } from "node:fs";
import fc from "fast-check";
import { expect, it } from "vitest";
import { DEV_ENVIRONMENT } from "../../dev/environment.ts";
import { getBody } from "../../test/client.ts";
import {
  createAsset,
  createCheckedOutAsset,
  createDamagedAsset,
  createKiosk,
  createMember,
  createOrganisation,
  createRetiredAsset,
  generateEmail,
  getRelativeTime,
  PASSWORD,
  postTransaction,
} from "../../test/factories.ts";
import { createObjectArbitrary } from "../../test/input-arbitraries.ts";
import { testServer } from "../../test/test-server.ts";

const SEED = 118;
const REQUESTS_PER_ROUTE = 60;

const { paths, components } = JSON.parse(
  readFileSync(new URL("../../openapi.json", import.meta.url), "utf8"),
);
const operations = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => [
    method.toUpperCase(),
    path,
    operation,
  ]),
);

/** Creates one of everything, so that generated requests can name rows that exist. */
async function createPopulatedOrganisation() {
  const { admin, orgId } = await createOrganisation();
  const [{ member }, kiosk, ...assets] = await Promise.all(
    [
      createMember,
      createKiosk,
      createAsset,
      createCheckedOutAsset,
      createDamagedAsset,
      createRetiredAsset,
    ].map((createResource) => createResource(admin)),
  );
  const assetIds = assets.map(({ id }) => id);
  const [{ ingestKey }, reservations] = await Promise.all([
    getBody(admin.post("/trackers/ingest-key")),
    getBody(
      admin.post("/reservations", {
        assetIds: [assetIds[0]],
        startAt: getRelativeTime(24),
        endAt: getRelativeTime(48),
      }),
    ),
    getBody(admin.post("/trackers", { deviceId: "TRK-1", assetId: assetIds[0] })),
    getBody(admin.post("/invites", { email: generateEmail(), role: "member" })),
    postTransaction(admin, { assetId: assetIds[1], type: "check_out" }),
  ]);

  const memberIds = [admin.member.id, member.id];
  const knownValues = {
    orgId: [orgId],
    assetId: assetIds,
    assetIds: [[assetIds[0]], [assetIds[0], assetIds[0]], assetIds],
    memberId: memberIds,
    toMemberId: memberIds,
    reservationIds: [reservations.items.map(({ id }) => id)],
    deviceId: ["TRK-1", "TRK-2"],
    uniqueId: ["TRK-1"],
    password: [PASSWORD],
    timeZone: ["America/Toronto"],
    file: ["Name,Tag\nSaw,A1", 'Name\n"Saw', "Name\nSaw\0", "PK\x03\x04", "<svg/>"],
  };
  return { admin, kiosk, ingestKey, knownValues };
}

function selectToken(path, { description }, { admin, kiosk, ingestKey }) {
  if (description.includes("admin")) return admin.accessToken;
  if (description.includes("kiosk")) return kiosk.accessToken;
  return path.startsWith("/billing") ? DEV_ENVIRONMENT.BILLING_SECRET : ingestKey;
}

/** The ids for a path such as /assets/{id}, from GET /assets. */
async function listPathIds(admin, path) {
  const [listPath] = path.split("/{id}");
  if (listPath === path || !paths[listPath]) return undefined;
  return (await getBody(admin.get(listPath))).items.map(({ id }) => id);
}

function createRequestArbitrary({ parameters = [], requestBody }, context) {
  const parameterSchema = {
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
  const { schema = {} } = Object.values(requestBody?.content ?? {})[0] ?? {};
  return fc.tuple(
    createObjectArbitrary(parameterSchema, context),
    createObjectArbitrary({ properties: { body: schema }, required: ["body"] }, context),
  );
}

function toText(value) {
  return typeof value === "string" ? value.toWellFormed() : JSON.stringify(value);
}

function buildUrl(path, parameters) {
  const query = new URLSearchParams(
    Object.entries(parameters).map(([name, value]) => [name, toText(value)]),
  );
  return `${testServer.url}${path.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(query.get(name)))}?${query}`;
}

function encodeBody({ requestBody }, body) {
  if (!requestBody) return undefined;
  if (requestBody.content["application/json"])
    return new Blob([JSON.stringify(body)], { type: "application/json" });

  const formData = new FormData();
  for (const [name, value] of Object.entries(body ?? {}))
    formData.append(name, name === "file" ? new Blob([toText(value)]) : toText(value));
  return formData;
}

it.each(operations)(
  "%s %s answers malformed and boundary input without a server error",
  async (method, path, operation) => {
    const organisation = await createPopulatedOrganisation();
    const knownValues = {
      ...organisation.knownValues,
      id: await listPathIds(organisation.admin, path),
    };
    const headers = { Authorization: `Bearer ${selectToken(path, operation, organisation)}` };

    await fc.assert(
      fc.asyncProperty(
        createRequestArbitrary(operation, { knownValues, schemas: components.schemas }),
        async ([parameters, { body }]) => {
          const response = await fetch(buildUrl(path, parameters), {
            method,
            headers,
            body: encodeBody(operation, body),
          });

          expect(response.status, await response.text()).toBeLessThan(500);
        },
      ),
      {
        seed: SEED,
        numRuns: operation.parameters || operation.requestBody ? REQUESTS_PER_ROUTE : 1,
      },
    );
  },
);
