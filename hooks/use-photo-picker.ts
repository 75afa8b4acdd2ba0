import { requestCameraPermissionsAsync } from "expo-image-picker";
import { useState } from "react";
import { Keyboard } from "react-native";
import { pickPhotos, type PhotoSource } from "@/libs/photos/photo-picker";

export interface PhotoPicker {
  /** Set from the tap until the chosen photos are resized. */
  activeSource: PhotoSource | null;
  failure: "camera_denied" | "unreadable" | null;
  openSource: (source: PhotoSource) => Promise<void>;
}

/** Only the camera needs a permission: the system's library picker shares just the chosen photos. */
export function usePhotoPicker(maxCount: number, onPick: (uris: string[]) => void): PhotoPicker {
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<PhotoPicker["failure"]>(null);

  async function openSource(source: PhotoSource): Promise<void> {
    Keyboard.dismiss();
    setFailure(null);
    setActiveSource(source);
    try {
      if (source === "camera" && !(await requestCameraPermissionsAsync()).granted)
        return setFailure("camera_denied");
      const uris = await pickPhotos(source, maxCount);
      if (uris.length > 0) onPick(uris);
    } catch {
      setFailure("unreadable");
    } finally {
      setActiveSource(null);
    }
  }

  return { activeSource, failure, openSource };
}
