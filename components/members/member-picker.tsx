import { useState, type ReactNode } from "react";
import { Avatar } from "@/components/ui/avatar";
import { OptionPicker, type Option } from "@/components/ui/option-picker";
import { SelectField } from "@/components/ui/select-field";
import { useCurrentMember } from "@/hooks/use-identity";
import { useMember, useMembers } from "@/hooks/use-members";
import type { Member } from "@/libs/api/types";

export function toMemberOption(member: Member): Option<string> {
  return {
    value: member.id,
    label: member.displayName,
    detail: member.active ? undefined : "Deactivated",
    leading: <Avatar member={member} size={32} />,
  };
}

interface MemberChoiceProps {
  title: string;
  memberId?: string;
  excludedMemberId?: string | null;
  onSelect: (memberId: string) => void;
}

/** Chooses one active member. It is open while mounted. */
export function MemberPicker({
  memberId,
  excludedMemberId,
  ...pickerProps
}: MemberChoiceProps & { onClose: () => void }): ReactNode {
  const members = useMembers().filter(({ id, active }) => active && id !== excludedMemberId);
  return (
    <OptionPicker
      {...pickerProps}
      options={members.map(toMemberOption)}
      selectedValue={memberId}
      emptyMessage="An admin can invite more members from More."
    />
  );
}

/** A field that shows the chosen member and opens a `MemberPicker`. */
export function MemberField(props: MemberChoiceProps): ReactNode {
  const member = useMember(props.memberId);
  const suffix = useCurrentMember().id === props.memberId ? " (you)" : "";
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectField
        label={props.title}
        value={member ? member.displayName + suffix : "Choose a member"}
        isPlaceholder={!member}
        leading={member && <Avatar member={member} size={26} />}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <MemberPicker {...props} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
