import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { showError } from "@/libs/feedback";
import { formatSkippedRowsCsv } from "@/libs/imports/skipped-rows-csv";
import type { ImportResult } from "@/libs/imports/types";
import { useServices } from "@/platform/services";

export function ShareSkippedRow({ result }: { result: ImportResult }): ReactNode {
  const { files } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => files.shareCsv("skipped-rows.csv", formatSkippedRowsCsv(result)),
    onError: () => showError("Could not share the rows. Try again."),
  });
  return (
    <ListRow
      title="Share skipped rows"
      titleColor="primary"
      trailing={<Icon name="export-variant" size={20} color="primary" />}
      isLoading={isPending}
      onPress={mutate}
    />
  );
}
