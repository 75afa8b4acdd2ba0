import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useCheckOutTerms } from "@/hooks/use-check-out-terms";
import type { ActionFormProps } from "./action-form-props";
import { CheckOutFields } from "./check-out-fields";

export function CheckOutForm({ asset, actions }: ActionFormProps): ReactNode {
  const { terms, updateTerms, saveAsDefault } = useCheckOutTerms();

  async function submitCheckOut(): Promise<void> {
    if (await actions.checkOut([asset], terms)) saveAsDefault();
  }

  return (
    <>
      <CheckOutFields terms={terms} onChange={updateTerms} />
      <Button label="Check out" onPress={submitCheckOut} />
    </>
  );
}
