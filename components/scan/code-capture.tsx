import type { ReactNode } from "react";
import { ModalSheet } from "@/components/ui/modal-sheet";
import { useCameraAccess } from "@/hooks/use-camera-access";
import { playHaptic } from "@/libs/feedback";
import type { ScannedCode } from "@/libs/scan/scanned-code";
import { ScannerView } from "./scanner-view";
import { CameraCaption } from "./viewfinder";

/** Scans one code into a form field. It is open while mounted. */
export function CodeCapture({
  onCapture,
  onClose,
}: {
  onCapture: (code: ScannedCode) => void;
  onClose: () => void;
}): ReactNode {
  const access = useCameraAccess();

  function captureCode(code: ScannedCode): void {
    playHaptic("Success");
    onClose();
    onCapture(code);
  }

  return (
    <ModalSheet isFullScreen onClose={onClose}>
      <ScannerView
        access={access}
        caption={<CameraCaption text="Point at a QR code or barcode" />}
        onScan={captureCode}
        onManualEntry={onClose}
        onClose={onClose}
      />
    </ModalSheet>
  );
}
