/** The names of what can change. A socket message carries these and never the data. */
export const CHANGE_TOPICS = [
  "assets",
  "conflicts",
  "damage",
  "history",
  "invites",
  "kiosks",
  "members",
  "organisation",
  "reservations",
  "sessions",
  "trackers",
] as const;
export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

export type ServerMessage =
  { type: "ready" } | { type: "heartbeat" } | { type: "changed"; topics: ChangeTopic[] };

export const SOCKET_PATH = "/ws";
export const HEARTBEAT_INTERVAL_MS = 10_000;
export const UNAUTHORIZED_CLOSE_CODE = 4401;
