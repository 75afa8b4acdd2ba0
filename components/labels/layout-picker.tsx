import type { ReactNode } from "react";
import Svg, { Rect } from "react-native-svg";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { ModalSheet } from "@/components/ui/modal-sheet";
import { SheetScreen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { Touchable } from "@/components/ui/touchable";
import { usePalette } from "@/hooks/use-palette";
import { groupItems } from "@/libs/grouping";
import { describeLayout } from "@/libs/labels/label-messages";
import { LABEL_LAYOUTS, type LabelLayout } from "@/libs/labels/layouts";
import { listSlotRectangles } from "@/libs/labels/page-geometry";

const THUMBNAIL_SIZE = 48;
const LAYOUTS_BY_MEDIUM = [...groupItems(LABEL_LAYOUTS, ({ medium }) => medium)];
const MEDIUM_TITLES = { Letter: "Letter sheets", A4: "A4 sheets", Roll: "Label printer rolls" };

/** Sheets share one scale and rolls another, so that sizes can be compared within a group. */
function LayoutThumbnail({ layout }: { layout: LabelLayout }): ReactNode {
  const { text, background } = usePalette().tones.blue;
  const { width, height } = layout.page;
  const viewSize = layout.medium === "Roll" ? 90 : 297;
  const viewBox = [(width - viewSize) / 2, (height - viewSize) / 2, viewSize, viewSize].join(" ");
  return (
    <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} viewBox={viewBox}>
      <Rect width={width} height={height} rx={6} fill={background} />
      {listSlotRectangles(layout).map(({ left, top, ...size }, slotIndex) => (
        <Rect
          key={slotIndex}
          {...size}
          x={left}
          y={top}
          rx={6}
          fill={text}
          stroke={background}
          strokeWidth={layout.medium === "Roll" ? 0 : 6}
        />
      ))}
    </Svg>
  );
}

interface LayoutPickerProps {
  selectedId: string;
  onSelect: (layoutId: string) => void;
  onClose: () => void;
}

export function LayoutPicker({ selectedId, onSelect, onClose }: LayoutPickerProps): ReactNode {
  return (
    <ModalSheet onClose={onClose}>
      <SheetScreen title="Layout" onCancel={onClose}>
        <ScreenScrollView>
          {LAYOUTS_BY_MEDIUM.map(([medium, layouts]) => (
            <ListGroup key={medium} title={MEDIUM_TITLES[medium]}>
              {layouts.map((layout) => (
                <Touchable
                  key={layout.id}
                  role="radio"
                  aria-checked={layout.id === selectedId}
                  onPress={() => onSelect(layout.id)}
                >
                  <ListRow
                    title={layout.name}
                    isStrong
                    subtitle={describeLayout(layout)}
                    leading={<LayoutThumbnail layout={layout} />}
                    trailing={layout.id === selectedId && <Icon name="check" color="primary" />}
                  />
                </Touchable>
              ))}
            </ListGroup>
          ))}
        </ScreenScrollView>
      </SheetScreen>
    </ModalSheet>
  );
}
