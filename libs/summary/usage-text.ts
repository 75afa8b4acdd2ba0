import { formatCount } from "@/libs/text";

/** Returns, for example, "2.5 days". */
export function formatEquipmentDays(equipmentDays: number): string {
  const roundedDays = Math.round(equipmentDays * 10) / 10;
  return roundedDays === 0 && equipmentDays > 0
    ? `Under ${formatCount(0.1, "day")}`
    : formatCount(roundedDays, "day");
}
