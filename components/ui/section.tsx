import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "@/libs/theme";
import { AppText } from "./app-text";
import { Column, Row } from "./layout";

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

/** A part of a screen under a bold title. */
export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column>
      <Row style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        {action}
      </Row>
      <Column gap={10}>{children}</Column>
    </Column>
  );
}

/** A form control under a small upper-case label. */
export function LabelledGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap={4}>
      <AppText variant="overline" color="secondaryText">
        {label}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
