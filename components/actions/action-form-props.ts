import type { AssetActions } from "@/hooks/use-asset-actions";
import type { Asset } from "@/libs/api/types";

export interface ActionFormProps {
  asset: Asset;
  actions: AssetActions;
}
