import type { CreateBillingService } from "@/platform/billing";

export const createFakeBillingService: CreateBillingService = () => ({});
