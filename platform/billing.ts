export type CreateBillingService = () => object;

export const createHostedBillingService: CreateBillingService = () => ({});
