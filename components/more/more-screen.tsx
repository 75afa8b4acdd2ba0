import { router } from "expo-router";
import type { ReactNode } from "react";
import { TabScreen } from "@/components/navigation/tab-screen";
import { SyncRow } from "@/components/sync/sync-row";
import { Avatar } from "@/components/ui/avatar";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useCurrentMember, useOrganisation } from "@/hooks/use-identity";
import { ROLE_LABELS } from "@/libs/member-names";
import { joinDetails } from "@/libs/text";
import { AdminSections } from "./admin-sections";
import { SignOutRow } from "./sign-out-row";

export function MoreScreen(): ReactNode {
  const member = useCurrentMember();
  const organisation = useOrganisation();

  return (
    <TabScreen title="More">
      <ScreenScrollView>
        <ListGroup>
          <ListRow
            title={member.displayName}
            isStrong
            subtitle={joinDetails(ROLE_LABELS[member.role], organisation.name)}
            leading={<Avatar member={member} size={50} />}
            onPress={() => router.push("/account")}
          />
        </ListGroup>
        {member.role === "admin" && <AdminSections />}
        <ListGroup title="This phone">
          <SyncRow />
          <SignOutRow />
        </ListGroup>
      </ScreenScrollView>
    </TabScreen>
  );
}
