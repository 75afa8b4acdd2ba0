import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { MemberLimitNotice } from "@/components/plan/member-limit-notice";
import { SyncBanner } from "@/components/sync/sync-banner";
import { EmptyState } from "@/components/ui/empty-state";
import { SettingsTile } from "@/components/ui/icon-tile";
import { Column } from "@/components/ui/layout";
import { GroupCell, GroupTitle, ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { QueryContent } from "@/components/ui/query-content";
import { StackScreen } from "@/components/ui/screen";
import { ScreenList } from "@/components/ui/screen-content";
import { SearchField } from "@/components/ui/text-field";
import { useAssetsByHolderId, useInvites, useMembersQuery } from "@/hooks/use-member-admin";
import type { Member } from "@/libs/api/types";
import { buildDirectoryRows, isMember, type Invite } from "@/libs/members/directory";
import { InviteRow, MemberRow } from "./directory-rows";
import { InvitePanel } from "./invite-panel";

function DirectoryHeader(): ReactNode {
  const invites = useInvites();
  return (
    <Column gap={14} style={{ paddingBottom: 14 }}>
      <MemberLimitNotice />
      <ListGroup>
        <ListRow
          title="Invite by email"
          leading={<SettingsTile icon="email-plus" color="blue" />}
          onPress={() => router.push("/invite")}
        />
        <ListRow
          title="Add without an email"
          leading={<SettingsTile icon="account-plus" color="green" />}
          onPress={() => router.push("/member-form")}
        />
      </ListGroup>
      {invites.isLoadingError && (
        <Notice
          tone="grey"
          message="Invites did not load."
          action={{ label: "Retry", onPress: invites.refetch }}
        />
      )}
    </Column>
  );
}

export function MembersScreen(): ReactNode {
  const members = useMembersQuery();
  const { data: invites = [] } = useInvites();
  const assetsByHolderId = useAssetsByHolderId();
  const [query, setQuery] = useState("");
  const [selectedInvite, setSelectedInvite] = useState<Invite | null>(null);

  // A deleted account stays listed until its assets are returned.
  const isListed = ({ id, deletedAt }: Member): boolean => !deletedAt || assetsByHolderId.has(id);

  return (
    <Column isFlexible>
      <StackScreen title="Members">
        <SyncBanner />
        <Column gap={8} isFlexible>
          <SearchField label="Search members" value={query} onChangeText={setQuery} />
          <QueryContent query={members}>
            {(allMembers) => (
              <ScreenList
                data={buildDirectoryRows(allMembers.filter(isListed), invites, query)}
                keyExtractor={({ entry }) => entry.id}
                onRefresh={members.refetch}
                ListHeaderComponent={query ? null : <DirectoryHeader />}
                emptyState={
                  <EmptyState
                    icon="magnify"
                    title="No results"
                    message="No name or email matches that search."
                  />
                }
                renderItem={({ item: { entry, sectionTitle, isLast } }) => (
                  <>
                    {sectionTitle ? <GroupTitle>{sectionTitle}</GroupTitle> : null}
                    <GroupCell isFirst={sectionTitle !== undefined} isLast={isLast}>
                      {isMember(entry) ? (
                        <MemberRow
                          member={entry}
                          heldCount={assetsByHolderId.get(entry.id)?.length ?? 0}
                        />
                      ) : (
                        <InviteRow invite={entry} onPress={() => setSelectedInvite(entry)} />
                      )}
                    </GroupCell>
                  </>
                )}
              />
            )}
          </QueryContent>
        </Column>
      </StackScreen>
      {selectedInvite && (
        <InvitePanel invite={selectedInvite} onClose={() => setSelectedInvite(null)} />
      )}
    </Column>
  );
}
