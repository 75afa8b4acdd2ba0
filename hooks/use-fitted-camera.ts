import { useState } from "react";
import type { MapCamera } from "@/libs/map/camera";

/** Camera state that is reset to `createCamera()` whenever `fitKey` changes. */
export function useFittedCamera(
  fitKey: string,
  createCamera: () => MapCamera,
): [MapCamera, (camera: MapCamera) => void] {
  const [camera, setCamera] = useState(createCamera);
  const [previousFitKey, setPreviousFitKey] = useState(fitKey);
  if (fitKey !== previousFitKey) {
    setPreviousFitKey(fitKey);
    setCamera(createCamera());
  }
  return [camera, setCamera];
}
