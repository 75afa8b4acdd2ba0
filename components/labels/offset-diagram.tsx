import type { ReactNode } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";
import { usePalette } from "@/hooks/use-palette";
import type { LabelLayout, Point } from "@/libs/labels/layouts";

const HEIGHT = 150;
/** In millimetres. It exceeds the largest offset. */
const PADDING = 6;

/** A label, and over it the printed outline moved by `offset`. */
export function OffsetDiagram({
  layout,
  offset,
}: {
  layout: LabelLayout;
  offset: Point;
}): ReactNode {
  const palette = usePalette();
  const { width, height } = layout.label;
  const viewBox = [-PADDING, -PADDING, width + 2 * PADDING, height + 2 * PADDING].join(" ");
  return (
    <Svg aria-hidden width="100%" height={HEIGHT} viewBox={viewBox}>
      <Rect width={width} height={height} rx={2} fill={palette.separator} />
      <G
        transform={`translate(${offset.x} ${offset.y})`}
        fill="none"
        stroke={palette.primary}
        strokeWidth={0.5}
      >
        <Rect width={width} height={height} rx={2} />
        <Path d={`M${width / 2} ${height / 2 - 4}v8m-4 -4h8`} />
      </G>
    </Svg>
  );
}
