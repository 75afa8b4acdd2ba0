import type { Request, RequestHandler } from "express";
import multer from "multer";
import { MAX_JSON_BODY_BYTES } from "../../domain/limits.ts";
import { ApiError, ValidationError } from "../../http/errors.ts";

const MAX_FIELD_COUNT = 20;

function toApiError(error: Error, maxFileBytes: number): ApiError {
  if (error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE") {
    const message = `file size exceeds maximum ${maxFileBytes / 1024 / 1024} MB`;
    return new ApiError(413, "payload_too_large", message);
  }
  return new ValidationError("body", `is not valid multipart/form-data: ${error.message}`);
}

/** A route's `multipartParser`. It holds the part `file` in memory. */
export function createMultipartParser(maxFileBytes: number): RequestHandler {
  const parseBody = multer({
    limits: {
      files: 1,
      fileSize: maxFileBytes,
      fields: MAX_FIELD_COUNT,
      fieldSize: MAX_JSON_BODY_BYTES,
    },
  }).single("file");

  return (request, response, next) =>
    parseBody(request, response, (error: unknown) =>
      next(error instanceof Error ? toApiError(error, maxFileBytes) : undefined),
    );
}

export function getUploadedFile(request: Request): Buffer {
  if (!request.file) throw new ValidationError("file", "is required");
  return request.file.buffer;
}
