import { router } from "expo-router";
import type { ReactNode } from "react";
import { DeletionForm } from "@/components/account/deletion-form";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { QueryContent } from "@/components/ui/query-content";
import { StackScreen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useCurrentMember, useOrganisation } from "@/hooks/use-identity";
import { useIsLastAdmin, useMembersQuery } from "@/hooks/use-member-admin";

function OtherAdminsState(): ReactNode {
  return (
    <ScreenScrollView>
      <EmptyState
        icon="account-multiple"
        title="There are other admins"
        message="Only the last admin can delete the organisation. Make the others members first."
      >
        <Button
          label="Show members"
          variant="secondary"
          onPress={() => router.push("/admin/members")}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

function OrganisationDeletionForm(): ReactNode {
  const { name, plan } = useOrganisation();
  return (
    <DeletionForm
      target="organisation"
      effects={[
        {
          icon: "delete-outline",
          text: `The assets, photos, reservations and history of ${name} are erased.`,
        },
        {
          icon: "account-multiple-remove-outline",
          text: "Every member’s account is deleted, and every kiosk is signed out.",
        },
        { icon: "tray-arrow-up", text: "To keep a copy, export your assets and history first." },
      ]}
    >
      {plan !== "free" && (
        <Notice
          tone="orange"
          icon="credit-card-outline"
          message="This does not cancel a subscription. Cancel it where you pay for it."
        />
      )}
    </DeletionForm>
  );
}

export function DeleteOrganisationScreen(): ReactNode {
  const members = useMembersQuery();
  const isLastAdmin = useIsLastAdmin(useCurrentMember().id);
  return (
    <StackScreen>
      <QueryContent query={members}>
        {() => (isLastAdmin ? <OrganisationDeletionForm /> : <OtherAdminsState />)}
      </QueryContent>
    </StackScreen>
  );
}
