import { defineRoute } from "../../http/route.ts";
import { createListSchema } from "../../http/schemas.ts";
import { sendCsv } from "../exports/csv-response.ts";
import { assetUsageSchema, rangeQuerySchema, summarySchema } from "./schemas.ts";
import { getSummary, listAssetUsage, listJobUsage } from "./service.ts";

export const summaryRoutes = [
  defineRoute({
    method: "get",
    path: "/summary",
    summary: "Sum up the use of the assets over a range of days",
    access: ["admin"],
    query: rangeQuerySchema,
    response: summarySchema,
    handle: ({ auth, query }, { db }) => getSummary(db, auth.orgId, query),
  }),
  defineRoute({
    method: "get",
    path: "/summary/assets",
    summary: "List each asset's use over a range of days, the most used first",
    access: ["admin"],
    query: rangeQuerySchema,
    response: createListSchema(assetUsageSchema),
    handle: async ({ auth, query }, { db }) => ({
      items: await listAssetUsage(db, auth.orgId, query),
      cursor: null,
    }),
  }),
  defineRoute({
    method: "get",
    path: "/summary/jobs/export",
    summary: "Export the equipment-days of each job number as CSV",
    access: ["admin"],
    query: rangeQuerySchema,
    responseMediaType: "text/csv",
    async handle({ auth, query, response }, { db }) {
      const { from, to } = query;
      const jobs = await listJobUsage(db, auth.orgId, query);
      await sendCsv(response, {
        fileName: "pegboard-jobs.csv",
        header: ["Job number", "From", "To", "Assets", "Check-outs", "Equipment-days"],
        rows: jobs.map((job) => [
          job.jobNumber,
          from,
          to,
          job.assetCount,
          job.checkOutCount,
          Number(job.equipmentDays.toFixed(2)),
        ]),
      });
    },
  }),
];
