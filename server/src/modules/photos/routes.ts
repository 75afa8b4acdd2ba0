import { MAX_PHOTO_BYTES } from "../../domain/limits.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { assetSchema } from "../assets/schemas.ts";
import { createMultipartParser, getUploadedFile } from "../uploads/multipart.ts";
import { encodePhoto, type EncodedPhoto } from "./encoding.ts";
import { readPhoto, replaceAssetPhoto } from "./service.ts";

function defineDownloadRoute(path: string, summary: string, variant: keyof EncodedPhoto): Route {
  return defineRoute({
    method: "get",
    path,
    summary,
    access: ["admin", "member", "kiosk"],
    params: idParamsSchema,
    responseMediaType: "image/jpeg",
    async handle({ auth, params, response }, { db }) {
      const bytes = await readPhoto(db, auth, params.id, variant);
      response.type("jpeg").send(bytes);
    },
  });
}

export const photoRoutes = [
  defineDownloadRoute("/photos/:id", "Get a photo", "image"),
  defineDownloadRoute("/photos/:id/thumbnail", "Get a photo's thumbnail", "thumbnail"),
  defineRoute({
    method: "put",
    path: "/assets/:id/photo",
    summary: "Set or replace an asset's photo",
    access: ["admin"],
    params: idParamsSchema,
    multipartParser: createMultipartParser(MAX_PHOTO_BYTES),
    response: assetSchema,
    async handle({ auth, params, request }, dependencies) {
      const photo = await encodePhoto(getUploadedFile(request));
      return replaceAssetPhoto(dependencies, auth.orgId, params.id, photo);
    },
  }),
  defineRoute({
    method: "delete",
    path: "/assets/:id/photo",
    summary: "Delete an asset's photo",
    access: ["admin"],
    params: idParamsSchema,
    response: assetSchema,
    handle: ({ auth, params }, dependencies) =>
      replaceAssetPhoto(dependencies, auth.orgId, params.id, null),
  }),
];
