import Constants from "expo-constants";
import { useIsFocused } from "expo-router";
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from "react";
import { Platform, StyleSheet, useColorScheme, View } from "react-native";
import MapView, { Marker, type Region } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { getBounds, TILE_SIZE, type LatLng, type MapCamera, type Size } from "@/libs/map/camera";
import { preserveMarkerOrder } from "@/libs/map/marker-order";

const ANIMATION_DURATION_MS = 350;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

export interface MapMarker {
  /** Must change with the look of `content`: Android draws it to a bitmap and misses a change of colour. */
  key: string;
  position: LatLng;
  /** Read by screen readers. */
  label: string;
  content: ReactNode;
  onPress?: () => void;
}

export interface MapCanvasProps {
  /** A new object moves the map, unless it is the one that `onCameraChange` reported. */
  camera: MapCamera;
  /** The size of the area between the insets, at whose centre `camera` points. */
  size: Size;
  /** The heights that controls cover. */
  insets?: { top: number; bottom: number };
  markers: MapMarker[];
  /** Without it, the map takes no gestures. */
  onCameraChange?: (camera: MapCamera) => void;
}

export interface MapService {
  isAvailable: boolean;
  /** Fills its parent. Mount it only when `isAvailable`. */
  MapCanvas: ComponentType<MapCanvasProps>;
}

/** The region is 1 point high, so that its width alone sets the zoom, whatever insets the map adds. */
function toRegion(camera: MapCamera, { width }: Size): Region {
  const [west, south, east, north] = getBounds(camera, { width, height: 1 });
  return {
    latitude: camera.lat,
    longitude: camera.lng,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(east - west, 359),
  };
}

function toCamera({ latitude, longitude, longitudeDelta }: Region, { width }: Size): MapCamera {
  // Android reports a negative `longitudeDelta` across the antimeridian.
  const longitudeSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return {
    lat: latitude,
    lng: longitude,
    zoom: Math.log2((360 * width) / (longitudeSpan * TILE_SIZE)),
  };
}

/** On Android, a marker that is inserted before others overwrites one, which then cannot be removed. */
function useAppendOnlyOrder(markers: MapMarker[]): MapMarker[] {
  const [order, setOrder] = useState({ input: markers, output: markers });
  if (order.input !== markers)
    setOrder({ input: markers, output: preserveMarkerOrder(markers, order.output) });
  return order.output;
}

function NativeMapCanvas({
  camera,
  size,
  insets,
  markers,
  onCameraChange,
}: MapCanvasProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const reportedCameraRef = useRef<MapCamera>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => toRegion(camera, size));
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const isInteractive = onCameraChange !== undefined;

  const moveCamera = useEffectEvent(() =>
    mapRef.current?.animateToRegion(toRegion(camera, size), durationMs),
  );
  useEffect(() => {
    if (isReady && camera !== reportedCameraRef.current) moveCamera();
  }, [camera, isReady]);

  function reportCamera(region: Region): void {
    reportedCameraRef.current = toCamera(region, size);
    onCameraChange?.(reportedCameraRef.current);
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      // Keeps the provider's logo clear of the controls. Android throws if it changes before the map is ready.
      mapPadding={isReady && insets ? { ...insets, left: 0, right: 0 } : undefined}
      userInterfaceStyle={useColorScheme() === "dark" ? "dark" : "light"}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportCamera}
    >
      {/* `tracksViewChanges` stays on: Android stops redrawing a marker once its layout is stable. */}
      {useAppendOnlyOrder(markers).map(({ key, position, label, content, onPress }) => (
        <Marker
          key={key}
          coordinate={{ latitude: position.lat, longitude: position.lng }}
          anchor={CENTRE_ANCHOR}
          onPress={onPress}
        >
          <View accessible collapsable={false} role={onPress ? "button" : "img"} aria-label={label}>
            {content}
          </View>
        </Marker>
      ))}
    </MapView>
  );
}

/**
 * Android detaches the map of a hidden screen, and loses the marker changes made in that state.
 * It also reads `userInterfaceStyle` only when it creates the map.
 */
function AndroidMapCanvas(props: MapCanvasProps): ReactNode {
  const colorScheme = useColorScheme();
  return useIsFocused() && <NativeMapCanvas key={colorScheme} {...props} />;
}

export const nativeMapService: MapService =
  Platform.OS === "android"
    ? {
        // Google Maps crashes a build that has no API key.
        isAvailable: Constants.expoConfig?.extra?.hasAndroidMapsKey === true,
        MapCanvas: AndroidMapCanvas,
      }
    : { isAvailable: true, MapCanvas: NativeMapCanvas };
