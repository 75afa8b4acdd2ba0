import type { ReactNode } from "react";
import { AppText } from "./app-text";
import { TextButton } from "./button";
import { Column, Row } from "./layout";

export function PanelHeader({
  title,
  actionLabel,
  onAction,
}: {
  title: string;
  actionLabel: string;
  /** Undefined hides the action. */
  onAction: (() => void) | undefined;
}): ReactNode {
  return (
    <Row>
      <Column isFlexible>
        <AppText role="heading" aria-live="polite" variant="section">
          {title}
        </AppText>
      </Column>
      {onAction && <TextButton label={actionLabel} onPress={onAction} />}
    </Row>
  );
}
