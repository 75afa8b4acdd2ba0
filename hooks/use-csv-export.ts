import { useMutation } from "@tanstack/react-query";
import axios from "axios";
import { describeError } from "@/libs/api/error-messages";
import type { paths } from "@/libs/api/schema";
import { showError } from "@/libs/feedback";
import { useServices } from "@/platform/services";
import { useSessionRuntime } from "./use-runtime";

type CsvPath = {
  [P in keyof paths]: paths[P]["get"] extends {
    responses: { 200: { content: { "text/csv": string } } };
  }
    ? P
    : never;
}[keyof paths];

interface CsvExportRequest<P extends CsvPath> {
  fileName: string;
  query?: paths[P]["get"]["parameters"]["query"];
}

interface CsvExport<P extends CsvPath> {
  exportCsv: (request: CsvExportRequest<P>) => void;
  isPending: boolean;
}

/** Downloads a CSV route and opens the share sheet. A failure shows a toast. */
export function useCsvExport<P extends CsvPath>(path: P): CsvExport<P> {
  const { api, authenticator } = useSessionRuntime();
  const { apiUrl, files } = useServices();

  const { mutate, isPending } = useMutation({
    async mutationFn({ fileName, query }: CsvExportRequest<P>) {
      // The native download cannot refresh an expired access token, so this request does.
      await api.get("/me");
      const url = axios.getUri({ baseURL: apiUrl, url: path, params: query });
      await files.shareCsvDownload(fileName, url, authenticator.getHeaders());
    },
    onError: (error) => showError("Could not export", describeError(error)),
  });

  return { exportCsv: mutate, isPending };
}
