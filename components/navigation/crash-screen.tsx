import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenFrame } from "@/components/ui/screen";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ScreenFrame>
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
      >
        <Button label="Retry" onPress={retry} />
      </EmptyState>
    </ScreenFrame>
  );
}
