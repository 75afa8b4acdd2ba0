import type { CalendarDate } from "@domain/calendar-dates";
import type { ReactNode } from "react";
import { MemberField } from "@/components/members/member-picker";
import type { CheckOutTerms } from "@/hooks/use-check-out-terms";
import { useIsAdmin } from "@/hooks/use-identity";
import { DueDateField } from "./due-date-field";
import { JobNumberField } from "./job-number-field";
import { NotesField } from "./notes-field";

interface CheckOutFieldsProps {
  terms: CheckOutTerms;
  maximumDueDate?: CalendarDate;
  onChange: (changes: Partial<CheckOutTerms>) => void;
}

export function CheckOutFields({
  terms,
  maximumDueDate,
  onChange,
}: CheckOutFieldsProps): ReactNode {
  const isAdmin = useIsAdmin();
  return (
    <>
      <JobNumberField value={terms.jobNumber} onChange={(jobNumber) => onChange({ jobNumber })} />
      <DueDateField
        value={terms.dueDate}
        maximumDate={maximumDueDate}
        onChange={(dueDate) => onChange({ dueDate })}
      />
      {isAdmin && (
        <MemberField
          title="Check out to"
          memberId={terms.memberId}
          onSelect={(memberId) => onChange({ memberId })}
        />
      )}
      <NotesField value={terms.notes} onChangeText={(notes) => onChange({ notes })} />
    </>
  );
}
