import { MAX_PHOTO_BYTES } from "../../domain/limits.ts";
import { defineRoute } from "../../http/route.ts";
import { createListSchema, idParamsSchema } from "../../http/schemas.ts";
import { createMultipartParser, getUploadedFile } from "../uploads/multipart.ts";
import { listReports } from "./queries.ts";
import { updateReport } from "./repairs.ts";
import { addReportPhoto } from "./report-photos.ts";
import {
  damageReportSchema,
  reportPhotoParamsSchema,
  reportQuerySchema,
  updateReportBodySchema,
} from "./schemas.ts";

export const damageRoutes = [
  defineRoute({
    method: "get",
    path: "/damage",
    summary: "List damage reports",
    access: ["admin", "member"],
    query: reportQuerySchema,
    response: createListSchema(damageReportSchema),
    handle: ({ auth, query }, { db }) => listReports(db, auth.orgId, query),
  }),
  defineRoute({
    method: "patch",
    path: "/damage/:id",
    summary: "Start the repair of a damage report, or resolve it",
    access: ["admin"],
    params: idParamsSchema,
    body: updateReportBodySchema,
    response: damageReportSchema,
    handle: ({ auth, params, body }, dependencies) =>
      updateReport(dependencies, auth, params.id, body),
  }),
  defineRoute({
    method: "put",
    path: "/damage/:id/photos/:index",
    summary: "Add a photo to your own damage report, once per index",
    access: ["admin", "member"],
    params: reportPhotoParamsSchema,
    multipartParser: createMultipartParser(MAX_PHOTO_BYTES),
    response: damageReportSchema,
    handle({ auth, params, request }, dependencies) {
      const key = { reportId: params.id, photoIndex: Number(params.index) };
      return addReportPhoto(dependencies, auth, key, getUploadedFile(request));
    },
  }),
];
