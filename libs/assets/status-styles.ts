import type { EffectiveStatus } from "@domain/asset-status";
import type { Tone } from "@/libs/theme";

export const STATUS_STYLES: Record<EffectiveStatus, { label: string; tone: Tone }> = {
  available: { label: "Available", tone: "green" },
  checked_out: { label: "Checked out", tone: "blue" },
  overdue: { label: "Overdue", tone: "red" },
  reserved_hold: { label: "Reserved", tone: "purple" },
  damaged: { label: "Damaged", tone: "orange" },
  in_repair: { label: "In repair", tone: "teal" },
  retired: { label: "Retired", tone: "grey" },
};
