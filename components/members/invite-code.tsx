import { getInviteLink } from "@domain/invites";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { useOrganisation } from "@/hooks/use-identity";
import type { IssuedInvite } from "@/libs/members/directory";
import { copyInviteCode, shareInvite } from "@/libs/members/invite-sharing";
import { RADII, WHITE } from "@/libs/theme";

export function InviteCode({ invite }: { invite: IssuedInvite }): ReactNode {
  const organisation = useOrganisation();
  return (
    <>
      <View accessible role="img" aria-label="QR code of the invite link" style={styles.qrCode}>
        <QRCode value={getInviteLink(invite.inviteCode)} size={140} />
      </View>
      <Column gap={4}>
        <AppText variant="heading" align="center" selectable>
          {invite.inviteCode}
        </AppText>
        <AppText variant="callout" color="secondaryText" align="center">
          Only for {invite.email}. With Pegboard installed, they can point their phone’s camera
          here.
        </AppText>
      </Column>
      <Row>
        <Button
          label="Copy code"
          variant="secondary"
          isInRow
          onPress={() => copyInviteCode(invite)}
        />
        <Button label="Share link" isInRow onPress={() => shareInvite(invite, organisation.name)} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: "center", padding: 16, borderRadius: RADII.input, backgroundColor: WHITE },
});
