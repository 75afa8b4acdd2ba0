import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { DamageFields } from "@/components/damage/damage-fields";
import { Button } from "@/components/ui/button";
import { SwitchRow } from "@/components/ui/list-row";
import { useControlBackground } from "@/components/ui/surface";
import { useDamageForm } from "@/hooks/use-damage-form";
import { RADII } from "@/libs/theme";
import type { ActionFormProps } from "./action-form-props";
import { NotesField } from "./notes-field";

export function CheckInForm({ asset, actions }: ActionFormProps): ReactNode {
  const backgroundColor = useControlBackground();
  const [notes, setNotes] = useState("");
  const [isDamaged, setIsDamaged] = useState(false);
  const damageForm = useDamageForm(asset, actions);

  function checkInDamagedAsset(): Promise<void> {
    return damageForm.submit(`${asset.name} checked in as damaged`, [{ type: "check_in", notes }]);
  }

  return (
    <>
      {/* Makes room for the description above the keyboard. A typed note is still sent. */}
      {!isDamaged && <NotesField value={notes} onChangeText={setNotes} />}
      <View style={{ backgroundColor, borderRadius: RADII.input }}>
        <SwitchRow title="It came back damaged" value={isDamaged} onChange={setIsDamaged} />
      </View>
      {isDamaged ? (
        <>
          <DamageFields form={damageForm} />
          <Button
            label="Check in as damaged"
            isLoading={damageForm.isBusy}
            onPress={checkInDamagedAsset}
          />
        </>
      ) : (
        <Button label="Check in" onPress={() => actions.checkIn([asset], notes)} />
      )}
    </>
  );
}
