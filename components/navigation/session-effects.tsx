import { usePhotoSync } from "@/hooks/use-photo-runtime";
import { useRejectionToasts } from "@/hooks/use-rejection-toasts";
import { useSessionLifecycle } from "@/hooks/use-session-lifecycle";
import { useSharedFileCleanup } from "@/hooks/use-shared-file-cleanup";

/** The work that runs for as long as a session lasts, whichever screen is open. */
export function SessionEffects(): null {
  useSessionLifecycle();
  useRejectionToasts();
  usePhotoSync();
  useSharedFileCleanup();
  return null;
}
