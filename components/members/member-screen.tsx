import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { HistoryList } from "@/components/history/history-list";
import { SyncBanner } from "@/components/sync/sync-banner";
import { Button, TextButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconTile } from "@/components/ui/icon-tile";
import { Column } from "@/components/ui/layout";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { QueryContent } from "@/components/ui/query-content";
import { StackScreen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { useAssetsByHolderId, useMembersQuery } from "@/hooks/use-member-admin";
import { useMember } from "@/hooks/use-members";
import type { Member } from "@/libs/api/types";
import { HeldAssets, HeldAssetsPanel } from "./held-assets";
import { MemberHeading } from "./member-heading";
import { MemberSettings } from "./member-settings";

function MemberDetail({ member }: { member: Member }): ReactNode {
  const heldAssets = useAssetsByHolderId().get(member.id) ?? [];
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const openNameForm = (): void =>
    router.push({ pathname: "/name-form", params: { memberId: member.id } });

  return (
    <Column isFlexible>
      <StackScreen
        action={!member.deletedAt && <TextButton label="Rename" onPress={openNameForm} />}
      >
        <SyncBanner />
        <HistoryList
          filter={{ member: member.id }}
          header={
            <Column gap={14}>
              <MemberHeading member={member} />
              {!member.deletedAt && <MemberSettings member={member} />}
              <HeldAssets assets={heldAssets} onReturn={() => setIsPanelOpen(true)} />
              <Section title="History" />
            </Column>
          }
          emptyState={
            <ListGroup>
              <ListRow
                title="No history yet"
                subtitle="Their first check-out will show here."
                leading={<IconTile icon="history" />}
              />
            </ListGroup>
          }
        />
      </StackScreen>
      {isPanelOpen && <HeldAssetsPanel assets={heldAssets} onClose={() => setIsPanelOpen(false)} />}
    </Column>
  );
}

export function MemberScreen(): ReactNode {
  const member = useMember(useLocalSearchParams<{ id: string }>().id);
  const members = useMembersQuery();
  if (member) return <MemberDetail member={member} />;

  return (
    <StackScreen>
      <QueryContent query={members}>
        {() => (
          <EmptyState
            icon="account-question"
            title="Member not found"
            message="They may belong to another organisation."
          >
            <Button
              label="Show all members"
              variant="secondary"
              onPress={() => router.dismissTo("/admin/members")}
            />
          </EmptyState>
        )}
      </QueryContent>
    </StackScreen>
  );
}
