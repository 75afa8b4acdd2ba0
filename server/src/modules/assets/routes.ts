import { NotFoundError } from "../../http/errors.ts";
import { defineRoute } from "../../http/route.ts";
import { createSyncPageSchema, idParamsSchema, sinceQuerySchema } from "../../http/schemas.ts";
import { findAssetByTag, getAsset, listAssets } from "./queries.ts";
import {
  assetSchema,
  createAssetBodySchema,
  lookupQuerySchema,
  updateAssetBodySchema,
} from "./schemas.ts";
import { createAsset, restoreAsset, retireAsset, updateAsset } from "./service.ts";

export const assetRoutes = [
  defineRoute({
    method: "get",
    path: "/assets",
    summary: "List the assets changed since a cursor",
    access: ["admin", "member", "kiosk"],
    query: sinceQuerySchema,
    response: createSyncPageSchema(assetSchema),
    handle: ({ auth, query }, { db }) => listAssets(db, auth.orgId, query.since),
  }),
  defineRoute({
    method: "get",
    path: "/assets/lookup",
    summary: "Find an asset by its tag",
    access: ["admin", "member", "kiosk"],
    query: lookupQuerySchema,
    response: assetSchema,
    async handle({ auth, query }, { db }) {
      const asset = await findAssetByTag(db, auth.orgId, query.tagCode);
      if (!asset) throw new NotFoundError("asset", `with tagCode ${query.tagCode}`);
      return asset;
    },
  }),
  defineRoute({
    method: "get",
    path: "/assets/:id",
    summary: "Get an asset",
    access: ["admin", "member", "kiosk"],
    params: idParamsSchema,
    response: assetSchema,
    handle: ({ auth, params }, { db }) => getAsset(db, auth.orgId, params.id),
  }),
  defineRoute({
    method: "post",
    path: "/assets",
    summary: "Create an asset",
    access: ["admin"],
    body: createAssetBodySchema,
    status: 201,
    response: assetSchema,
    handle: ({ auth, body }, dependencies) => createAsset(dependencies, auth.orgId, body),
  }),
  defineRoute({
    method: "patch",
    path: "/assets/:id",
    summary: "Edit an asset",
    access: ["admin"],
    params: idParamsSchema,
    body: updateAssetBodySchema,
    response: assetSchema,
    handle: ({ auth, params, body }, dependencies) =>
      updateAsset(dependencies, auth.orgId, params.id, body),
  }),
  defineRoute({
    method: "delete",
    path: "/assets/:id",
    summary: "Retire an asset and keep its history",
    access: ["admin"],
    params: idParamsSchema,
    response: assetSchema,
    handle: ({ auth, params }, dependencies) => retireAsset(dependencies, auth, params.id),
  }),
  defineRoute({
    method: "post",
    path: "/assets/:id/restore",
    summary: "Make a retired asset available again",
    access: ["admin"],
    params: idParamsSchema,
    response: assetSchema,
    handle: ({ auth, params }, dependencies) => restoreAsset(dependencies, auth.orgId, params.id),
  }),
];
