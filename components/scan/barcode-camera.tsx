import {
  CameraView,
  type BarcodeScanningResult,
  type BarcodeSettings,
  type CameraType,
} from "expo-camera";
import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useIsForeground } from "@/hooks/use-is-foreground";
import { showError } from "@/libs/feedback";
import { RepeatFilter } from "@/libs/scan/repeat-filter";
import { parseScanResult, type ScannedCode } from "@/libs/scan/scanned-code";

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    "qr",
    "datamatrix",
    "aztec",
    "pdf417",
    "code128",
    "code39",
    "code93",
    "codabar",
    "itf14",
    "ean13",
    "ean8",
    "upc_a",
    "upc_e",
  ],
};

interface BarcodeCameraProps {
  facing?: CameraType;
  isTorchOn?: boolean;
  /** Called once each time a code comes into view. While undefined, codes are ignored. */
  onScan: ((code: ScannedCode) => void) | undefined;
}

/** Fills its parent. The camera runs only while its screen is visible. */
export function BarcodeCamera({
  facing = "back",
  isTorchOn,
  onScan,
}: BarcodeCameraProps): ReactNode {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [repeatFilter] = useState(() => new RepeatFilter());

  // The camera can keep calling the handler of its first render.
  const onScanRef = useRef(onScan);
  useEffect(() => {
    onScanRef.current = onScan;
  });

  function handleResult(result: BarcodeScanningResult): void {
    const code = parseScanResult(result);
    if (!code || repeatFilter.isRepeat(code.tagCode) || !onScanRef.current) return;
    repeatFilter.recordCode(code.tagCode);
    onScanRef.current(code);
  }

  if (!isFocused || !isForeground) return null;
  return (
    <CameraView
      testID="camera"
      style={StyleSheet.absoluteFill}
      facing={facing}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={handleResult}
      onMountError={() =>
        showError("The camera did not start", "Close other apps that use it, or type the tag.")
      }
    />
  );
}
