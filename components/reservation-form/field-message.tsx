import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { CARD_PADDING } from "@/components/ui/card";

/** A group's validation `error`, or else its `hint`. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactNode {
  if (!error && !hint) return null;
  return (
    <AppText
      role={error ? "alert" : undefined}
      variant="caption"
      color={error ? "red" : "secondaryText"}
      style={{ paddingHorizontal: CARD_PADDING }}
    >
      {error ?? hint}
    </AppText>
  );
}
