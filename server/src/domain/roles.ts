export const MEMBER_ROLES = ["admin", "member"] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

/** The member who performs an action. */
export interface Actor {
  id: string;
  role: MemberRole;
}
