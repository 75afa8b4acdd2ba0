import { MAX_PHOTO_DIMENSION } from "@domain/photos";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from "expo-image-picker";

const JPEG_QUALITY = 0.8;

export type PhotoSource = "camera" | "library";

/** Always writes a JPEG, because the server does not read the HEIC that iPhones take. */
async function resizePhoto({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_DIMENSION)
    context.resize({ [width >= height ? "width" : "height"]: MAX_PHOTO_DIMENSION });

  const image = await context.renderAsync();
  const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Each holds a decoded bitmap, which garbage collection would free too late.
  image.release();
  context.release();
  return file.uri;
}

/** Returns the URIs of resized temporary files, and none when the member cancels. */
export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]> {
  const { assets } =
    source === "camera"
      ? await launchCameraAsync()
      : await launchImageLibraryAsync({
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
        });

  // One at a time, to bound memory. Older Android pickers ignore `selectionLimit`.
  const uris: string[] = [];
  for (const asset of assets?.slice(0, maxCount) ?? []) uris.push(await resizePhoto(asset));
  return uris;
}
