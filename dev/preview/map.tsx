import type { PointerEvent, ReactNode, WheelEvent } from "react";
import { useColorScheme } from "react-native";
import { projectPosition, unprojectPoint, unwrapPosition } from "@/libs/map/camera";
import type { MapCanvasProps, MapService } from "@/platform/map";

const LIGHT_COLORS = { ground: "#EDEBE5", line: "#FFFFFF" };
const DARK_COLORS = { ground: "#2B2F36", line: "#3A3F48" };
const GRIDS = [
  { spacing: 192, lineWidth: 6 },
  { spacing: 48, lineWidth: 2 },
];

/** Draws the markers at their Web Mercator positions on a grid. Drag to pan, and scroll to zoom. */
function BrowserMapCanvas({
  camera,
  size,
  insets,
  markers,
  onCameraChange,
}: MapCanvasProps): ReactNode {
  const { ground, line } = useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
  const { zoom } = camera;
  const centre = projectPosition(camera, zoom);
  const originX = size.width / 2 - centre.x;
  const originY = (insets?.top ?? 0) + size.height / 2 - centre.y;

  const gridLayers = GRIDS.flatMap(({ spacing, lineWidth }) =>
    [0, 90].map(
      (angle) =>
        `linear-gradient(${angle}deg, ${line} ${lineWidth}px, transparent 0) ` +
        `${originX % spacing}px ${originY % spacing}px / ${spacing}px ${spacing}px`,
    ),
  );

  function panCamera({ buttons, movementX, movementY }: PointerEvent): void {
    const point = { x: centre.x - movementX, y: centre.y - movementY };
    if (buttons === 1) onCameraChange?.({ ...unprojectPoint(point, zoom), zoom });
  }

  function zoomCamera({ deltaY }: WheelEvent): void {
    onCameraChange?.({ ...camera, zoom: Math.max(1, Math.min(20, zoom - deltaY / 240)) });
  }

  return (
    <div
      onPointerMove={panCamera}
      onWheel={zoomCamera}
      style={{
        position: "absolute",
        inset: 0,
        overflow: "clip",
        touchAction: "none",
        userSelect: "none",
        background: [...gridLayers, ground].join(),
      }}
    >
      {markers.map(({ key, position, label, content, onPress }) => {
        const { x, y } = projectPosition(unwrapPosition(position, camera.lng), zoom);
        return (
          <div
            key={key}
            role={onPress ? "button" : "img"}
            aria-label={label}
            data-position={`${position.lat},${position.lng}`}
            onClick={onPress}
            style={{
              position: "absolute",
              left: originX + x,
              top: originY + y,
              translate: "-50% -50%",
            }}
          >
            {content}
          </div>
        );
      })}
    </div>
  );
}

export const browserMapService: MapService = { isAvailable: true, MapCanvas: BrowserMapCanvas };
