import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { useControlBackground } from "@/components/ui/surface";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, RADII, type IconName } from "@/libs/theme";

interface StepButton {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
}

interface StepperRowProps {
  title: string;
  subtitle?: string;
  /** Shown between the buttons. */
  valueText?: string;
  value: number;
  range: { min: number; max: number; step: number };
  decrement: StepButton;
  increment: StepButton;
  onChange: (value: number) => void;
}

export function StepperRow(props: StepperRowProps): ReactNode {
  const { title, subtitle, valueText, value, range, decrement, increment, onChange } = props;
  const backgroundColor = useControlBackground();

  function renderButton({ icon, label }: StepButton, nextValue: number): ReactNode {
    return (
      <Touchable
        aria-label={label}
        disabled={nextValue < range.min || nextValue > range.max}
        onPress={() => onChange(nextValue)}
        style={styles.button}
      >
        <Icon name={icon} color="primary" />
      </Touchable>
    );
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Row gap={0} style={[styles.stepper, { backgroundColor }]}>
          {renderButton(decrement, value - range.step)}
          {valueText ? (
            <AppText variant="row" align="center" aria-live="polite" style={styles.value}>
              {valueText}
            </AppText>
          ) : null}
          {renderButton(increment, value + range.step)}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: RADII.input },
  button: {
    width: MIN_TOUCH_SIZE + 4,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  value: { minWidth: 24 },
});
