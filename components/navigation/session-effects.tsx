import { useSessionLifecycle } from "@/hooks/use-session-lifecycle";

/** The work that runs for as long as a session lasts, whichever screen is open. */
export function SessionEffects(): null {
  useSessionLifecycle();
  return null;
}
