import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { assetSchema } from "../assets/schemas.ts";
import { dueDateBodySchema } from "./schemas.ts";
import { changeDueDate } from "./service.ts";

export const dueDateRoutes = [
  defineRoute({
    method: "put",
    path: "/assets/:id/due-date",
    summary: "Change the due date of a held asset",
    access: ["admin", "member"],
    params: idParamsSchema,
    body: dueDateBodySchema,
    response: assetSchema,
    handle: ({ auth, params, body }, dependencies) =>
      changeDueDate(dependencies, auth, params.id, body),
  }),
];
