import { atom, useAtomValue } from "jotai";
import { AppState } from "react-native";
import { DateFormatter } from "@/libs/dates/date-formatter";
import { resolveTimeZone } from "@/libs/dates/time-zones";
import { identityAtom } from "@/libs/sync/atoms";

const TICK_INTERVAL_MS = 15_000;

/** The current time, so that overdue and reserved states change on screen as time passes. */
export const nowAtom = atom(new Date().toISOString());

nowAtom.onMount = (setNow) => {
  const updateNow = (): void => setNow(new Date().toISOString());
  updateNow();
  const timer = setInterval(updateNow, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", updateNow);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
};

const timeZoneAtom = atom((get) =>
  resolveTimeZone(get(identityAtom)?.organisation.timeZone ?? "UTC"),
);
const dateFormatterAtom = atom((get) => new DateFormatter(get(timeZoneAtom), get(nowAtom)));

export function useDateFormatter(): DateFormatter {
  return useAtomValue(dateFormatterAtom);
}

/** The organisation's time zone, under an id that this phone supports. */
export function useTimeZone(): string {
  return useAtomValue(timeZoneAtom);
}
