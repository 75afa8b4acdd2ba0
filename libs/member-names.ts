import type { MemberRole } from "@domain/roles";

export const ROLE_LABELS: Record<MemberRole, string> = { admin: "Admin", member: "Member" };

export const ROLE_DESCRIPTIONS: Record<MemberRole, string> = {
  admin: "Admins also manage assets, members, repairs, kiosks and the plan.",
  member: "Members check out, check in, hand off, reserve and report damage.",
};

function splitName(displayName: string): { firstWord: string; lastInitial: string } {
  const [firstWord = "", ...otherWords] = displayName.trim().split(/\s+/);
  const [lastInitial = ""] = otherWords.at(-1) ?? "";
  return { firstWord, lastInitial: lastInitial.toUpperCase() };
}

/** Returns "Priya N." for "Priya Nair", and "Someone" for a member who is not known yet. */
export function formatShortName(
  member: { displayName: string; deletedAt?: string | null } | undefined,
): string {
  if (!member) return "Someone";
  if (member.deletedAt) return member.displayName;
  const { firstWord, lastInitial } = splitName(member.displayName);
  return lastInitial ? `${firstWord} ${lastInitial}.` : firstWord;
}

export function getInitials(displayName: string): string {
  const { firstWord, lastInitial } = splitName(displayName);
  const [firstInitial = ""] = firstWord;
  return firstInitial.toUpperCase() + lastInitial;
}
