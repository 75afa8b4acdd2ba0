import type { MemberRole } from "./roles.ts";

export const RESET_CODE_LIFETIME_MINUTES = 30;

interface MemberAccess {
  id: string;
  role: MemberRole;
  active: boolean;
  authUserId: string | null;
}

/** The last admin cannot step down, and only they can delete the organisation. */
export function isLastAdmin(memberId: string, members: MemberAccess[]): boolean {
  // An admin without an account cannot sign in, so does not count.
  const admins = members.filter(
    ({ role, active, authUserId }) => role === "admin" && active && authUserId,
  );
  return admins.length === 1 && admins[0]?.id === memberId;
}
