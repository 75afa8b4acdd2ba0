import type { ReactNode } from "react";
import type { ActionFormProps } from "@/components/actions/action-form-props";
import { Button } from "@/components/ui/button";
import { useDamageForm } from "@/hooks/use-damage-form";
import { ACTION_LABELS, describeCompletedAction } from "@/libs/actions/action-messages";
import { DamageFields } from "./damage-fields";

export function DamageReportForm({ asset, actions }: ActionFormProps): ReactNode {
  const form = useDamageForm(asset, actions);
  return (
    <>
      <DamageFields form={form} />
      <Button
        label={ACTION_LABELS.damage}
        isLoading={form.isBusy}
        onPress={() => form.submit(describeCompletedAction("damage", [asset]))}
      />
    </>
  );
}
