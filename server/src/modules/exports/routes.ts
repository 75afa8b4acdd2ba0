import { defineRoute } from "../../http/route.ts";
import { historyFilterSchema } from "../history/schemas.ts";
import { createAssetsCsv } from "./assets-csv.ts";
import { sendCsv } from "./csv-response.ts";
import { createHistoryCsv } from "./history-csv.ts";

export const exportRoutes = [
  defineRoute({
    method: "get",
    path: "/history/export",
    summary: "Export every transaction that matches the filter, newest first",
    access: ["admin", "member"],
    query: historyFilterSchema,
    responseMediaType: "text/csv",
    async handle({ auth, query, response }, { db }) {
      await sendCsv(response, await createHistoryCsv(db, auth.orgId, query));
    },
  }),
  defineRoute({
    method: "get",
    path: "/assets/export",
    summary: "Export the assets that are not retired",
    access: ["admin"],
    responseMediaType: "text/csv",
    async handle({ auth, response }, { db }) {
      await sendCsv(response, await createAssetsCsv(db, auth.orgId));
    },
  }),
];
