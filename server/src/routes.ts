import type { Route } from "./http/route.ts";
import { accountRoutes } from "./modules/accounts/routes.ts";
import { assetRoutes } from "./modules/assets/routes.ts";
import { authRoutes } from "./modules/auth/routes.ts";
import { billingRoutes } from "./modules/billing/routes.ts";
import { conflictRoutes } from "./modules/conflicts/routes.ts";
import { damageRoutes } from "./modules/damage/routes.ts";
import { digestRoutes } from "./modules/digest/routes.ts";
import { dueDateRoutes } from "./modules/due-dates/routes.ts";
import { exportRoutes } from "./modules/exports/routes.ts";
import { healthRoutes } from "./modules/health/routes.ts";
import { historyRoutes } from "./modules/history/routes.ts";
import { importRoutes } from "./modules/imports/routes.ts";
import { inviteRoutes } from "./modules/invites/routes.ts";
import { kioskRoutes } from "./modules/kiosks/routes.ts";
import { memberRoutes } from "./modules/members/routes.ts";
import { organisationRoutes } from "./modules/organisations/routes.ts";
import { photoRoutes } from "./modules/photos/routes.ts";
import { reservationRoutes } from "./modules/reservations/routes.ts";
import { sessionRoutes } from "./modules/sessions/routes.ts";
import { summaryRoutes } from "./modules/summary/routes.ts";
import { trackerRoutes } from "./modules/trackers/routes.ts";
import { transactionRoutes } from "./modules/transactions/routes.ts";

// Express matches in order, so GET /assets/export comes before GET /assets/:id.
export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...sessionRoutes,
  ...accountRoutes,
  ...organisationRoutes,
  ...billingRoutes,
  ...inviteRoutes,
  ...memberRoutes,
  ...kioskRoutes,
  ...importRoutes,
  ...exportRoutes,
  ...assetRoutes,
  ...photoRoutes,
  ...transactionRoutes,
  ...dueDateRoutes,
  ...historyRoutes,
  ...conflictRoutes,
  ...damageRoutes,
  ...reservationRoutes,
  ...trackerRoutes,
  ...summaryRoutes,
  ...digestRoutes,
];
