import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import type { ActionFormProps } from "./action-form-props";
import { NotesField } from "./notes-field";

export function CheckInForm({ asset, actions }: ActionFormProps): ReactNode {
  const [notes, setNotes] = useState("");
  return (
    <>
      <NotesField value={notes} onChangeText={setNotes} />
      <Button label="Check in" onPress={() => actions.checkIn([asset], notes)} />
    </>
  );
}
