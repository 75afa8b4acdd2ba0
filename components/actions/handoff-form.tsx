import { useState, type ReactNode } from "react";
import { MemberField } from "@/components/members/member-picker";
import { Button } from "@/components/ui/button";
import { LabelledGroup } from "@/components/ui/section";
import type { ActionFormProps } from "./action-form-props";

export function HandoffForm({ asset, actions }: ActionFormProps): ReactNode {
  const [memberId, setMemberId] = useState("");
  return (
    <>
      <LabelledGroup label="Hand to">
        <MemberField
          title="Hand to"
          memberId={memberId}
          excludedMemberId={asset.holderId}
          onSelect={setMemberId}
        />
      </LabelledGroup>
      <Button
        label="Hand off"
        isDisabled={!memberId}
        onPress={() => actions.handOff([asset], memberId)}
      />
    </>
  );
}
