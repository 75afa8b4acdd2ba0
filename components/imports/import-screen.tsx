import { usePreventRemove } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";
import type { ImportDraft } from "@/hooks/use-asset-import";
import type { ImportResult } from "@/libs/imports/types";
import { ColumnsStep } from "./columns-step";
import { FileStep } from "./file-step";
import { PreviewStep } from "./preview-step";
import { ResultStep } from "./result-step";

export function ImportScreen(): ReactNode {
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const [result, setResult] = useState<ImportResult | null>(null);

  function showPreviousStep(): void {
    if (isPreviewOpen) setIsPreviewOpen(false);
    else setDraft(null);
  }

  // The back swipe and Android's back button also return one step.
  usePreventRemove(draft !== null && result === null, showPreviousStep);

  if (result) return <ResultStep result={result} />;
  if (!draft) return <FileStep onPicked={setDraft} />;

  const stepProps = { draft, onChange: setDraft, onBack: showPreviousStep };
  if (isPreviewOpen) return <PreviewStep {...stepProps} onImported={setResult} />;
  return <ColumnsStep {...stepProps} onContinue={() => setIsPreviewOpen(true)} />;
}
