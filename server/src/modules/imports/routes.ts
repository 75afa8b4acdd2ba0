import { MAX_IMPORT_BYTES } from "../../domain/limits.ts";
import { defineRoute } from "../../http/route.ts";
import { createMultipartParser, getUploadedFile } from "../uploads/multipart.ts";
import { readFileInSubprocess } from "./reader-subprocess.ts";
import {
  importBodySchema,
  importResultSchema,
  layoutSchema,
  readOptionsSchema,
} from "./schemas.ts";
import { importAssets } from "./service.ts";

const multipartParser = createMultipartParser(MAX_IMPORT_BYTES);

export const importRoutes = [
  defineRoute({
    method: "post",
    path: "/assets/import/layout",
    summary: "Describe the columns of a CSV or .xlsx file, and suggest a mapping",
    access: ["admin"],
    multipartParser,
    body: readOptionsSchema,
    response: layoutSchema,
    async handle({ body, request }) {
      const { layout } = await readFileInSubprocess(getUploadedFile(request), body);
      return layout;
    },
  }),
  defineRoute({
    method: "post",
    path: "/assets/import",
    summary: "Create assets from a CSV or .xlsx file",
    access: ["admin"],
    multipartParser,
    body: importBodySchema,
    response: importResultSchema,
    handle: ({ auth, body, request }, dependencies) =>
      importAssets(dependencies, auth.orgId, getUploadedFile(request), body),
  }),
];
