import { addCalendarDays, type CalendarDate } from "@domain/calendar-dates";
import { useAtom } from "jotai";
import { useState } from "react";
import { createStoredAtom } from "./stored-atom";
import { useDateFormatter } from "./use-clock";
import { useCurrentMember } from "./use-identity";

export interface CheckOutTerms {
  memberId: string;
  jobNumber: string;
  dueDate: CalendarDate | null;
  notes: string;
}

interface LastChoice extends Pick<CheckOutTerms, "jobNumber" | "dueDate"> {
  actorId: string;
  date: CalendarDate;
}

export interface CheckOutTermsState {
  terms: CheckOutTerms;
  updateTerms: (changes: Partial<CheckOutTerms>) => void;
  saveAsDefault: () => void;
}

const lastChoiceAtom = createStoredAtom<LastChoice | null>("last-check-out.v1", null);

/** The state of a check-out form. `initialTerms` override the member's last choices of today. */
export function useCheckOutTerms(initialTerms: Partial<CheckOutTerms> = {}): CheckOutTermsState {
  const { id: actorId } = useCurrentMember();
  const { today } = useDateFormatter();
  const [lastChoice, setLastChoice] = useAtom(lastChoiceAtom);
  const [edits, setEdits] = useState(initialTerms);

  const hasChoiceFromToday = lastChoice?.actorId === actorId && lastChoice.date === today;
  const { jobNumber, dueDate } = hasChoiceFromToday
    ? lastChoice
    : { jobNumber: "", dueDate: addCalendarDays(today, 1) };
  const terms = { memberId: actorId, notes: "", jobNumber, dueDate, ...edits };

  return {
    terms,
    updateTerms: (changes) => setEdits((previous) => ({ ...previous, ...changes })),
    saveAsDefault: () =>
      setLastChoice({ actorId, date: today, jobNumber: terms.jobNumber, dueDate: terms.dueDate }),
  };
}
