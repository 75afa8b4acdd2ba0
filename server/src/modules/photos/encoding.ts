import sharp from "sharp";
import { MAX_PHOTO_DIMENSION, THUMBNAIL_DIMENSION } from "../../domain/photos.ts";
import { ApiError } from "../../http/errors.ts";

const MAX_INPUT_MEGAPIXELS = 52;

// Uploads are untrusted, so they never reach the other decoders, such as the one for SVG.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"],
});

export interface EncodedPhoto {
  image: Buffer;
  thumbnail: Buffer;
}

async function encodeImage(file: Buffer): Promise<Buffer> {
  try {
    return await sharp(file, { autoOrient: true, limitInputPixels: MAX_INPUT_MEGAPIXELS * 1e6 })
      .resize(MAX_PHOTO_DIMENSION, MAX_PHOTO_DIMENSION, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg()
      .toBuffer();
  } catch {
    throw new ApiError(
      400,
      "invalid_photo",
      `file must be a complete JPEG, PNG or WebP image of at most ${MAX_INPUT_MEGAPIXELS} megapixels`,
    );
  }
}

/** Returns upright JPEGs. sharp writes no metadata, so the EXIF position and device are dropped. */
export async function encodePhoto(file: Buffer): Promise<EncodedPhoto> {
  const image = await encodeImage(file);
  const thumbnail = await sharp(image)
    .resize(THUMBNAIL_DIMENSION, THUMBNAIL_DIMENSION, { fit: "outside", withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  return { image, thumbnail };
}
