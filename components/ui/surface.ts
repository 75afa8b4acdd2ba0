import { createContext, use } from "react";
import { usePalette } from "@/hooks/use-palette";

/** True inside a card or a panel, false on the screen's background. */
export const IsOnCardContext = createContext(false);

/** The colour that makes a field, pill or tile stand out from what it sits on. */
export function useControlBackground(): string {
  const palette = usePalette();
  return use(IsOnCardContext) ? palette.fill : palette.card;
}
