import { MAX_IMPORT_BYTES } from "@domain/limits";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { AxiosRequestConfig } from "axios";
import { getDocumentAsync, type DocumentPickerAsset } from "expo-document-picker";
import { useState } from "react";
import { v4 as generateUuid } from "uuid";
import { ApiError } from "@/libs/api/errors";
import type { ImportLayout, ImportResult, ReadOptions } from "@/libs/imports/types";
import { useServices } from "@/platform/services";
import { useOrganisation } from "./use-identity";
import { useApi } from "./use-runtime";

// The usual timeout is too short to upload the largest file on a weak signal.
const UPLOAD_TIMEOUT_MS = 120_000;

/** A picked file and how to read it. Its one `clientId` makes a retry safe after a lost reply. */
export interface ImportDraft {
  document: DocumentPickerAsset;
  clientId: string;
  layout: ImportLayout;
}

interface ImportRequests {
  /** Resolves with null when the picker is cancelled. */
  pickDraft: () => Promise<ImportDraft | null>;
  fetchLayout: (document: DocumentPickerAsset, options: ReadOptions) => Promise<ImportLayout>;
  sendImport: (draft: ImportDraft, options: { dryRun: boolean }) => Promise<ImportResult>;
  /** Of the latest request, from 0 to 1. */
  uploadFraction: number;
}

export function useImportRequests(): ImportRequests {
  const api = useApi();
  const { files } = useServices();
  const [uploadFraction, setUploadFraction] = useState(0);

  function prepareUpload(
    document: DocumentPickerAsset,
    { encoding, sheetName, headerRowNumber, mapping }: ReadOptions,
    otherFields: object = {},
  ): { body: FormData; config: AxiosRequestConfig } {
    const fields = { encoding, sheetName, headerRowNumber, mapping: JSON.stringify(mapping) };
    const body = new FormData();
    for (const [name, value] of Object.entries({ ...fields, ...otherFields })) {
      if (value !== undefined) body.append(name, String(value));
    }
    body.append("file", files.createUploadPart(document));
    setUploadFraction(0);
    return {
      body,
      config: {
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => setUploadFraction(progress),
      },
    };
  }

  function fetchLayout(document: DocumentPickerAsset, options: ReadOptions): Promise<ImportLayout> {
    return api.post("/assets/import/layout", prepareUpload(document, options));
  }

  async function pickDraft(): Promise<ImportDraft | null> {
    // No type filter: Android's providers report many different media types for CSV.
    const document = (await getDocumentAsync()).assets?.[0];
    if (!document) return null;
    if ((document.size ?? 0) > MAX_IMPORT_BYTES) {
      const message = `file size ${document.size} exceeds maximum ${MAX_IMPORT_BYTES}`;
      throw new ApiError(413, { code: "payload_too_large", message });
    }
    return { document, clientId: generateUuid(), layout: await fetchLayout(document, {}) };
  }

  return {
    pickDraft,
    fetchLayout,
    sendImport: ({ document, clientId, layout }, { dryRun }) =>
      api.post("/assets/import", prepareUpload(document, layout, { clientId, dryRun })),
    uploadFraction,
  };
}

export function useImportPreview(draft: ImportDraft): UseQueryResult<ImportResult> {
  const { sendImport } = useImportRequests();
  const { plan } = useOrganisation();
  return useQuery({
    // An upgrade refreshes the preview. A change topic would upload the file at every check-out.
    queryKey: ["importPreview", draft.clientId, draft.layout, plan],
    queryFn: () => sendImport(draft, { dryRun: true }),
    gcTime: 0,
  });
}
