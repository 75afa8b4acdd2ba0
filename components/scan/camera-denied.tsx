import type { ReactNode } from "react";
import { Linking, StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";

export function CameraDenied({
  alternativeLabel,
  onAlternative,
}: {
  alternativeLabel: string;
  onAlternative: () => void;
}): ReactNode {
  return (
    <Card isFlush style={styles.card}>
      <EmptyState
        icon="camera-off-outline"
        title="Camera access is off"
        message="Pegboard uses the camera to read tags. Turn it on in Settings, or carry on without it."
      >
        <Button label="Open Settings" onPress={() => Linking.openSettings()} />
        <Button label={alternativeLabel} variant="secondary" onPress={onAlternative} />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: "100%", maxWidth: 400 },
});
