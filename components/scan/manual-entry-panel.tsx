import { FIELD_LIMITS } from "@domain/limits";
import { sanitizeTagCode } from "@domain/tag-codes";
import { useState, type ReactNode } from "react";
import { PanelHeader } from "@/components/ui/panel-header";
import { BottomPanel } from "@/components/ui/bottom-panel";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import type { ScannedCode } from "@/libs/scan/scanned-code";

export function ManualEntryPanel({
  onSubmit,
  onClose,
}: {
  onSubmit: (code: ScannedCode) => void;
  onClose: () => void;
}): ReactNode {
  const [text, setText] = useState("");
  const tagCode = sanitizeTagCode(text);

  function submitCode(): void {
    if (!tagCode) return;
    onClose();
    onSubmit({ tagCode, codeFormat: "other" });
  }

  return (
    <BottomPanel onClose={onClose}>
      <PanelHeader title="Type the tag" actionLabel="Cancel" onAction={onClose} />
      <TextField
        label="Tag"
        isLabelHidden
        placeholder="As printed under the code"
        value={text}
        onChangeText={setText}
        maxLength={FIELD_LIMITS.tagCode}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={submitCode}
      />
      <Button label="Find asset" isDisabled={!tagCode} onPress={submitCode} />
    </BottomPanel>
  );
}
