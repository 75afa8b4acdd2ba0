import { LIGHT_PALETTE } from "@/libs/theme";

/** Paper and ink look the same in both colour schemes. */
export const PAPER_COLORS = {
  label: LIGHT_PALETTE.card,
  backing: LIGHT_PALETTE.tones.grey.background,
  outline: LIGHT_PALETTE.separator,
  ink: LIGHT_PALETTE.text,
  slotNumber: LIGHT_PALETTE.tones.grey.text,
  selection: LIGHT_PALETTE.primary,
};
