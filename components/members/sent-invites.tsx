import { INVITE_LIFETIME_DAYS } from "@domain/invites";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { SheetScreen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useOrganisation } from "@/hooks/use-identity";
import type { Schemas } from "@/libs/api/types";
import { shareInvite } from "@/libs/members/invite-sharing";
import { formatCount } from "@/libs/text";
import { InviteCode } from "./invite-code";

export function SentInvites({ invites, skippedEmails }: Schemas["InviteBatch"]): ReactNode {
  const organisation = useOrganisation();
  const soleInvite = invites.length === 1 && invites[0];

  return (
    <SheetScreen title="Invite" cancelLabel="Done">
      <ScreenScrollView>
        {invites.length > 0 && (
          <Notice
            tone="green"
            icon="check-circle-outline"
            message={`${formatCount(invites.length, "invite")} sent. A code works once, for ${INVITE_LIFETIME_DAYS} days.`}
          />
        )}
        {soleInvite && (
          <Card>
            <InviteCode invite={soleInvite} />
          </Card>
        )}
        {invites.length > 1 && (
          <ListGroup title="Codes">
            {invites.map((invite) => (
              <ListRow
                key={invite.id}
                title={invite.inviteCode}
                isStrong
                subtitle={invite.email}
                trailing={
                  <IconButton
                    icon="share-variant-outline"
                    label={`Share the invite for ${invite.email}`}
                    onPress={() => shareInvite(invite, organisation.name)}
                  />
                }
              />
            ))}
          </ListGroup>
        )}
        {skippedEmails.length > 0 && (
          <ListGroup title="Already members" footer="They were not invited again.">
            {skippedEmails.map((email) => (
              <ListRow key={email} title={email} />
            ))}
          </ListGroup>
        )}
      </ScreenScrollView>
    </SheetScreen>
  );
}
