import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useAssetList } from "@/hooks/use-asset-list";
import { useCurrentMember } from "@/hooks/use-identity";
import { useIsLastAdmin } from "@/hooks/use-member-admin";
import { useUnsentSummary } from "@/hooks/use-unsent-summary";
import { formatCount } from "@/libs/text";
import { DeletionForm } from "./deletion-form";

function LastAdminState(): ReactNode {
  return (
    <ScreenScrollView>
      <EmptyState
        icon="shield-account"
        title="You are the only admin"
        message="Make someone else an admin first, or delete the organisation and your account with it."
      >
        <Button label="Choose an admin" onPress={() => router.push("/admin/members")} />
        <Button
          label="Delete organisation"
          variant="destructive"
          onPress={() => router.push("/admin/delete-organisation")}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const member = useCurrentMember();
  const isLastAdmin = useIsLastAdmin(member.id);
  const heldCount = useAssetList({ holderId: member.id }).length;
  const { unsentCount, unsentText } = useUnsentSummary();

  return (
    <StackScreen>
      {isLastAdmin ? (
        <LastAdminState />
      ) : (
        <DeletionForm
          target="account"
          effects={[
            {
              icon: "account-remove-outline",
              text: "Your name, email, password and PIN are erased.",
            },
            { icon: "calendar-remove-outline", text: "Your reservations are cancelled." },
            {
              icon: "history",
              text: "Your check-outs and notes stay in the history, under “Former member”.",
            },
          ]}
        >
          {heldCount > 0 && (
            <Notice
              tone="orange"
              icon="toolbox-outline"
              message={`You still have ${formatCount(heldCount, "asset")} to check in.`}
            />
          )}
          {unsentCount > 0 && (
            <Notice
              tone="orange"
              icon="cloud-upload-outline"
              message={`${unsentText} on this phone will never be sent.`}
            />
          )}
        </DeletionForm>
      )}
    </StackScreen>
  );
}
