import * as Clipboard from "expo-clipboard";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { TextButton } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useDateFormatter } from "@/hooks/use-clock";
import { useApi } from "@/hooks/use-runtime";
import { showSuccess } from "@/libs/feedback";
import { useServices } from "@/platform/services";

function CopyRow({
  title,
  text,
  warning,
}: {
  title: string;
  text: string;
  warning?: string;
}): ReactNode {
  async function copyText(): Promise<void> {
    await Clipboard.setStringAsync(text);
    showSuccess(`${title} copied`);
  }

  return (
    <ListRow
      title={title}
      subtitle={warning}
      subtitleColor="orange"
      trailing={<IconButton icon="content-copy" label={`Copy ${title}`} onPress={copyText} />}
    >
      <AppText selectable variant="caption" color="secondaryText">
        {text}
      </AppText>
    </ListRow>
  );
}

/** The addresses that receive pings, and the key that authenticates them. */
export function ConnectionSettings({ keyCreatedAt }: { keyCreatedAt: string | null }): ReactNode {
  const api = useApi();
  const dates = useDateFormatter();
  const { apiUrl, requestConfirmation } = useServices();
  const {
    mutate: createKey,
    data: newKey,
    isPending,
  } = useApiMutation({
    mutationFn: () => api.post("/trackers/ingest-key"),
    topics: ["trackers"],
    onSuccess: () => showSuccess("Ingest key created"),
  });

  async function confirmRotation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Replace the ingest key?",
      message:
        "The current key stops working at once. Trackers cannot report until they have the new one.",
      confirmLabel: "Replace",
      isDestructive: true,
    });
    if (isConfirmed) createKey();
  }

  return (
    <ListGroup
      title="Connection"
      footer="Give your tracker service an address and the key. It sends the key as a bearer token, or as ?key= after the address."
    >
      <CopyRow title="Ping address" text={`${apiUrl}/trackers/ping`} />
      <CopyRow title="Traccar address" text={`${apiUrl}/trackers/traccar`} />
      <ListRow
        title="Ingest key"
        subtitle={
          keyCreatedAt
            ? `Created ${dates.formatDateTime(keyCreatedAt)}`
            : "Trackers cannot report without one"
        }
        subtitleColor={keyCreatedAt ? "secondaryText" : "orange"}
        trailing={
          <TextButton
            label={keyCreatedAt ? "Replace key" : "Create key"}
            isStrong={!keyCreatedAt}
            isLoading={isPending}
            onPress={keyCreatedAt ? confirmRotation : createKey}
          />
        }
      />
      {newKey && (
        <CopyRow
          title="New key"
          text={newKey.ingestKey}
          warning="Copy it now. It is shown only once."
        />
      )}
    </ListGroup>
  );
}
