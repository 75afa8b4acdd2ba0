import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { SettingsTile } from "@/components/ui/icon-tile";
import { ListRow, SwitchRow } from "@/components/ui/list-row";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApi } from "@/hooks/use-runtime";
import { describeError } from "@/libs/api/error-messages";
import { queryKeys } from "@/libs/sync/query-keys";

/** Turns the signed-in admin's morning digest on or off. */
export function DigestSwitchRow(): ReactNode {
  const api = useApi();
  const settings = useQuery({ queryKey: queryKeys.digest, queryFn: () => api.get("/digest") });
  const update = useApiMutation({
    mutationFn: (isEnabled: boolean) => api.put("/digest", { body: { isEnabled } }),
    topics: ["organisation"],
  });

  const rowProps = {
    title: "Morning digest",
    subtitle: "Email me overdue assets, damage and conflicts",
    leading: <SettingsTile icon="email" color="blue" />,
  };
  if (settings.data) {
    const isEnabled = update.isPending ? update.variables : settings.data.isEnabled;
    return <SwitchRow {...rowProps} value={isEnabled} onChange={update.mutate} />;
  }
  if (!settings.error) return <ListRow {...rowProps} isLoading />;
  return (
    <ListRow
      {...rowProps}
      subtitle={describeError(settings.error)}
      value="Retry"
      trailing={null}
      onPress={settings.refetch}
    />
  );
}
