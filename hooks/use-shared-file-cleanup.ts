import { useEffect } from "react";
import { useServices } from "@/platform/services";
import { useAppRuntime } from "./use-runtime";

/** Deletes the session's exports and label PDFs from the device when it ends. */
export function useSharedFileCleanup(): void {
  const { session } = useAppRuntime();
  const { files } = useServices();
  useEffect(
    () => session.subscribe(() => void files.removeSharedFiles().catch(console.warn)),
    [session, files],
  );
}
