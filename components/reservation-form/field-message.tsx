import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { CARD_PADDING } from "@/components/ui/card";

interface FieldMessageProps {
  error?: string;
  value?: string | null;
  hint?: string;
}

/** Shows the first of `error`, `value` and `hint` that is set. All have one line height, so nothing moves between taps. */
export function FieldMessage({ error, value, hint }: FieldMessageProps): ReactNode {
  if (error)
    return (
      <AppText role="alert" variant="caption" color="red" style={styles.text}>
        {error}
      </AppText>
    );
  if (value)
    return (
      <AppText variant="label" style={styles.text}>
        {value}
      </AppText>
    );
  return hint ? (
    <AppText variant="caption" color="secondaryText" style={styles.text}>
      {hint}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({ text: { paddingHorizontal: CARD_PADDING } });
