import type { components, paths } from "./schema";

export type Schemas = components["schemas"];

export type Asset = Schemas["Asset"];
export type Identity = Schemas["Identity"];
export type Member = Schemas["Member"];
export type Organisation = Schemas["Organisation"];
export type Reservation = Schemas["Reservation"];
export type Session = Schemas["Session"];
export type Transaction = Schemas["Transaction"];
export type TransactionRequest = Schemas["TransactionRequest"];

export type HistoryFilter = Omit<
  NonNullable<paths["/history"]["get"]["parameters"]["query"]>,
  "cursor" | "limit"
>;
