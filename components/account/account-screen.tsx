import { router } from "expo-router";
import type { ReactNode } from "react";
import { MemberHeading } from "@/components/members/member-heading";
import { SyncBanner } from "@/components/sync/sync-banner";
import { SettingsTile } from "@/components/ui/icon-tile";
import { Column } from "@/components/ui/layout";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { StackScreen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useCurrentMember } from "@/hooks/use-identity";
import { useApi } from "@/hooks/use-runtime";
import { playHaptic } from "@/libs/feedback";
import { useServices } from "@/platform/services";
import { NewPinPanel } from "./new-pin-panel";

export function AccountScreen(): ReactNode {
  const api = useApi();
  const member = useCurrentMember();
  const { requestConfirmation } = useServices();
  const pinRequest = useApiMutation({
    mutationFn: () => api.post("/account/pin"),
    topics: ["members", "organisation"],
    onSuccess: () => playHaptic("Success"),
  });

  async function confirmPinRequest(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Get a new PIN?",
      message: `It is random, and is shown once.${member.hasPin ? " Your current PIN stops working." : ""}`,
      confirmLabel: "Get PIN",
    });
    if (isConfirmed) pinRequest.mutate();
  }

  return (
    <Column isFlexible>
      <StackScreen title="Account">
        <SyncBanner />
        <ScreenScrollView>
          <MemberHeading member={member} />
          <ListGroup footer="Your PIN identifies you at a kiosk.">
            <ListRow
              title="Change name"
              leading={<SettingsTile icon="account-edit" color="blue" />}
              onPress={() => router.push("/name-form")}
            />
            <ListRow
              title="Change password"
              leading={<SettingsTile icon="lock" color="grey" />}
              onPress={() => router.push("/password-form")}
            />
            <ListRow
              title="Get a new PIN"
              value={member.hasPin ? undefined : "Not set"}
              leading={<SettingsTile icon="dialpad" color="purple" />}
              isLoading={pinRequest.isPending}
              onPress={confirmPinRequest}
            />
          </ListGroup>
          <ListGroup>
            <ListRow
              title="Delete account"
              titleColor="red"
              leading={<SettingsTile icon="account-remove" color="red" />}
              onPress={() => router.push("/account/delete")}
            />
          </ListGroup>
        </ScreenScrollView>
      </StackScreen>
      {pinRequest.data && <NewPinPanel pin={pinRequest.data.kioskPin} onClose={pinRequest.reset} />}
    </Column>
  );
}
