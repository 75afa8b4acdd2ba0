import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { useAppRuntime, useObservable } from "@/hooks/use-runtime";
import { isUnsentAction } from "@/libs/sync/queued-action";
import { formatCount } from "@/libs/text";

/** For the sign-in screen. Anyone can read it, so it names no member and no asset. */
export function UnsentActionsNotice(): ReactNode {
  const actions = useObservable(useAppRuntime().queue.actions);
  const unsentCount = actions.filter(isUnsentAction).length;
  if (unsentCount === 0) return null;

  return (
    <Notice
      tone="orange"
      icon="cloud-clock-outline"
      message={`${formatCount(unsentCount, "action has", "actions have")} not been sent. Whoever made ${unsentCount === 1 ? "it" : "them"} needs to sign in on this device again.`}
    />
  );
}
