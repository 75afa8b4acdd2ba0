import { MEMBER_ROLES } from "@domain/roles";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { z } from "zod";
import { FormEmailField } from "@/components/ui/form-fields";
import { FormSheet } from "@/components/ui/form-sheet";
import { Pill, PillGroup } from "@/components/ui/pill";
import { LabelledGroup } from "@/components/ui/section";
import { useApiForm } from "@/hooks/use-api-form";
import { useApi } from "@/hooks/use-runtime";
import { showSuccess } from "@/libs/feedback";
import { emailSchema } from "@/libs/forms/field-schemas";
import { ROLE_LABELS } from "@/libs/member-names";

const schema = z.object({ email: emailSchema, role: z.enum(MEMBER_ROLES) });

export function InviteSheet(): ReactNode {
  const api = useApi();
  const form = useApiForm({
    schema,
    defaultValues: { email: "", role: "member" },
    async onSubmit(body) {
      await api.post("/invites", { body });
      showSuccess(`Invite sent to ${body.email}`);
    },
  });
  const { value: selectedRole, onChange: setRole } = useController({
    control: form.control,
    name: "role",
  }).field;

  return (
    <FormSheet title="Invite" submitLabel="Send" form={form}>
      <FormEmailField
        control={form.control}
        name="email"
        label="Email"
        autoComplete="off"
        autoFocus
      />
      <LabelledGroup label="Role">
        <PillGroup>
          {MEMBER_ROLES.map((role) => (
            <Pill
              key={role}
              label={ROLE_LABELS[role]}
              isSelected={role === selectedRole}
              onPress={() => setRole(role)}
            />
          ))}
        </PillGroup>
      </LabelledGroup>
    </FormSheet>
  );
}
