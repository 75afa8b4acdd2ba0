import { FIELD_LIMITS } from "@domain/limits";
import { useAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { toMemberOption } from "@/components/members/member-picker";
import { OptionPicker } from "@/components/ui/option-picker";
import { Pill, PillRow } from "@/components/ui/pill";
import { useRecentJobNumbers } from "@/hooks/use-assets";
import { historyFilterAtom } from "@/hooks/use-history";
import { useMember, useMembers } from "@/hooks/use-members";
import { formatShortName } from "@/libs/member-names";
import { HistoryDateFilter } from "./history-date-filter";

export function HistoryFilters(): ReactNode {
  const [filter, setFilter] = useAtom(historyFilterAtom);
  const members = useMembers();
  const jobNumbers = useRecentJobNumbers();
  const member = useMember(filter.member);
  const [openPicker, setOpenPicker] = useState<"member" | "job" | null>(null);
  const closePicker = (): void => setOpenPicker(null);

  return (
    <>
      <PillRow>
        <HistoryDateFilter />
        <Pill
          label={member ? formatShortName(member) : "Member"}
          trailingIcon="chevron-down"
          isSelected={member !== undefined}
          onPress={() => setOpenPicker("member")}
        />
        <Pill
          label={filter.job ?? "Job"}
          trailingIcon="chevron-down"
          isSelected={filter.job !== undefined}
          onPress={() => setOpenPicker("job")}
        />
      </PillRow>

      {openPicker === "member" && (
        <OptionPicker<string | undefined>
          title="Member"
          options={[{ value: undefined, label: "Anyone" }, ...members.map(toMemberOption)]}
          selectedValue={filter.member}
          onSelect={(memberId) => setFilter({ ...filter, member: memberId })}
          onClose={closePicker}
        />
      )}
      {openPicker === "job" && (
        <OptionPicker<string | undefined>
          title="Job"
          searchLabel="Job number"
          maxSearchLength={FIELD_LIMITS.jobNumber}
          options={[
            { value: undefined, label: "Any job" },
            ...jobNumbers.map((job) => ({ value: job, label: job })),
          ]}
          createCustomOption={(job) => ({ value: job, label: `Show job “${job}”` })}
          selectedValue={filter.job}
          onSelect={(job) => setFilter({ ...filter, job })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
