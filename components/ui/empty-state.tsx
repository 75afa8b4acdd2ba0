import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { describeError } from "@/libs/api/error-messages";
import { NetworkError } from "@/libs/api/errors";
import type { IconName, Tone } from "@/libs/theme";
import { AppText } from "./app-text";
import { BrandMark } from "./brand-mark";
import { Button } from "./button";
import { IconTile } from "./icon-tile";
import { Column } from "./layout";

interface EmptyStateProps {
  /** Without an icon, the app's mark is shown. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap={18} style={styles.container}>
      {icon ? <IconTile icon={icon} tone={tone} size={76} /> : <BrandMark />}
      <Column gap={8} style={styles.block}>
        <AppText role="heading" variant="section" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </Column>
      {children ? (
        <Column gap={10} style={styles.block}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const [isRetrying, setIsRetrying] = useState(false);
  const isOffline = error instanceof NetworkError;

  async function retryLoad(): Promise<void> {
    setIsRetrying(true);
    await onRetry();
    setIsRetrying(false);
  }

  return (
    <EmptyState
      icon={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
      tone={isOffline ? undefined : "red"}
      title={isOffline ? "No connection" : "This did not load"}
      message={describeError(error)}
    >
      <Button label="Retry" variant="secondary" isLoading={isRetrying} onPress={retryLoad} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 16,
    paddingVertical: 32,
  },
  block: { width: "100%", maxWidth: 340 },
});
