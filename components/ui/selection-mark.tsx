import type { ReactNode } from "react";
import { Icon } from "./icon";

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon name="check-circle" size={24} color="primary" />
  ) : (
    <Icon name="checkbox-blank-circle-outline" size={24} />
  );
}
