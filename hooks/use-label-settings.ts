import { useLocales } from "expo-localization";
import { useAtom } from "jotai";
import { resolveLayout, type LabelLayout, type Point } from "@/libs/labels/layouts";
import { ZERO_OFFSET } from "@/libs/labels/page-geometry";
import { createStoredAtom } from "./stored-atom";

const layoutIdAtom = createStoredAtom<string | null>("labels.layoutId.v1", null);
const offsetsByLayoutIdAtom = createStoredAtom<Record<string, Point>>("labels.offsets.v1", {});

interface LabelSettings {
  layout: LabelLayout;
  /** Kept per layout, because sheets and rolls go through different printers. */
  offset: Point;
  setLayoutId: (layoutId: string) => void;
  setOffset: (offset: Point) => void;
}

/** The layout and offset that this device remembers. */
export function useLabelSettings(): LabelSettings {
  const [{ regionCode }] = useLocales();
  const [layoutId, setLayoutId] = useAtom(layoutIdAtom);
  const [offsets, setOffsets] = useAtom(offsetsByLayoutIdAtom);
  const layout = resolveLayout(layoutId, regionCode);
  return {
    layout,
    offset: offsets[layout.id] ?? ZERO_OFFSET,
    setLayoutId,
    setOffset: (offset) => setOffsets({ ...offsets, [layout.id]: offset }),
  };
}
