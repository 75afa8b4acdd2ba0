import { useEffect, useRef, useState } from "react";
import { showError } from "@/libs/feedback";
import type { PrintDocument } from "@/libs/labels/print-document";
import type { TimeSliceOptions } from "@/libs/time-slices";
import { useServices } from "@/platform/services";

type PrintDestination = "printer" | "share";

interface PrintProgress {
  destination: PrintDestination;
  completedCount: number;
}

export interface PrintJob {
  /** Null except while the file is being created. */
  progress: PrintProgress | null;
  startJob: (destination: PrintDestination) => Promise<void>;
  cancelJob: () => void;
}

const ERROR_MESSAGES: Record<PrintDestination, [title: string, description: string]> = {
  printer: ["Printing did not start", "Check the printer and try again, or share the PDF."],
  share: ["The PDF was not shared", "Check that this phone has free storage, and try again."],
};

/** Creates a file from a document, then prints or shares it. Unmounting cancels the job. */
export function usePrintJob(
  createDocument: (options: TimeSliceOptions) => PrintDocument | Promise<PrintDocument>,
): PrintJob {
  const { printing } = useServices();
  const [progress, setProgress] = useState<PrintProgress | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelJob(): void {
    controllerRef.current?.abort();
    setProgress(null);
  }

  async function startJob(destination: PrintDestination): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (completedCount: number): void =>
      setProgress({ destination, completedCount });

    try {
      onProgress(0);
      const file = await printing.createFile(await createDocument({ signal, onProgress }));
      if (signal.aborted) return;
      setProgress(null);
      await (destination === "printer" ? printing.printFile(file) : printing.shareFile(file));
    } catch (error) {
      if (signal.aborted) return;
      console.warn(error);
      setProgress(null);
      showError(...ERROR_MESSAGES[destination]);
    }
  }

  return { progress, startJob, cancelJob };
}
