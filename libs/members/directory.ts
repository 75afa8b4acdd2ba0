import type { Member, Schemas } from "@/libs/api/types";
import { formatNumber, normalizeSearchText } from "@/libs/text";

export type Invite = Schemas["Invite"];
export type IssuedInvite = Schemas["IssuedInvite"];

export interface DirectoryRow {
  entry: Member | Invite;
  /** Set on the first row of a section. */
  sectionTitle: string | undefined;
  isLast: boolean;
}

export function isMember(entry: Member | Invite): entry is Member {
  return "displayName" in entry;
}

/** Lists, by section, the invites and members whose name or email matches `query`. */
export function buildDirectoryRows(
  members: Member[],
  invites: Invite[],
  query: string,
): DirectoryRow[] {
  const searchText = normalizeSearchText(query.trim());
  const matchesQuery = (entry: Member | Invite): boolean =>
    [entry.email, isMember(entry) && entry.displayName].some(
      (text) => text && normalizeSearchText(text).includes(searchText),
    );

  const entriesBySection: Record<string, (Member | Invite)[]> = {
    Invited: invites,
    Admins: members.filter(({ active, role }) => active && role === "admin"),
    Members: members.filter(({ active, role }) => active && role === "member"),
    Deactivated: members.filter(({ active }) => !active),
  };
  return Object.entries(entriesBySection).flatMap(([title, entries]) => {
    const matches = entries.filter(matchesQuery);
    return matches.map((entry, index) => ({
      entry,
      sectionTitle: index === 0 ? `${title} · ${formatNumber(matches.length)}` : undefined,
      isLast: index === matches.length - 1,
    }));
  });
}
