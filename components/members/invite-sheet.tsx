import { MEMBER_ROLES, type MemberRole } from "@domain/roles";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { MemberLimitNotice } from "@/components/plan/member-limit-notice";
import { AppText } from "@/components/ui/app-text";
import { FormEmailField } from "@/components/ui/form-fields";
import { FormSheet } from "@/components/ui/form-sheet";
import { Pill, PillGroup } from "@/components/ui/pill";
import { LabelledGroup } from "@/components/ui/section";
import { useApiForm } from "@/hooks/use-api-form";
import { useMember } from "@/hooks/use-members";
import { useSessionRuntime } from "@/hooks/use-runtime";
import type { Schemas } from "@/libs/api/types";
import { playHaptic } from "@/libs/feedback";
import { emailSchema } from "@/libs/forms/field-schemas";
import { formatShortName, ROLE_DESCRIPTIONS, ROLE_LABELS } from "@/libs/member-names";
import { emailListSchema, parseEmailList } from "@/libs/members/email-list";
import { MEMBER_ERROR_MESSAGES } from "@/libs/members/member-messages";
import { SentInvites } from "./sent-invites";

/** Invites new members or, with `memberId`, gives that member an account. */
export function InviteSheet(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  const member = useMember(memberId);
  const { api, cache } = useSessionRuntime();
  const [sentBatch, setSentBatch] = useState<Schemas["InviteBatch"] | null>(null);

  async function sendInvites(email: string, role: MemberRole): Promise<Schemas["InviteBatch"]> {
    if (!memberId)
      return api.post("/invites/batch", { body: { emails: parseEmailList(email), role } });
    const invite = await api.post("/invites", { body: { email, role, memberId } });
    return { invites: [invite], skippedEmails: [] };
  }

  const form = useApiForm({
    schema: z.object({
      email: memberId ? emailSchema : emailListSchema,
      role: z.enum(MEMBER_ROLES),
    }),
    defaultValues: { email: "", role: member?.role ?? "member" },
    errorMessages: MEMBER_ERROR_MESSAGES,
    async onSubmit({ email, role }) {
      setSentBatch(await sendInvites(email, role));
      playHaptic("Success");
      await cache.refreshTopics(["invites"]);
    },
  });
  const [emailText, selectedRole] = useWatch({ control: form.control, name: ["email", "role"] });

  if (sentBatch) return <SentInvites {...sentBatch} />;

  const fieldProps = memberId
    ? { label: "Email", hint: `${formatShortName(member)} keeps their assets, PIN and history.` }
    : {
        label: "Emails",
        hint: "Separate several with spaces, commas or new lines.",
        multiline: true,
      };

  return (
    <FormSheet title="Invite" submitLabel="Send" form={form}>
      {!memberId && <MemberLimitNotice addedCount={parseEmailList(emailText).length || 1} />}
      <FormEmailField
        control={form.control}
        name="email"
        placeholder="name@example.com"
        autoComplete="off"
        autoFocus
        {...fieldProps}
      />
      <LabelledGroup label="Role">
        <PillGroup>
          {MEMBER_ROLES.map((role) => (
            <Pill
              key={role}
              label={ROLE_LABELS[role]}
              isSelected={role === selectedRole}
              onPress={() => form.setValue("role", role)}
            />
          ))}
        </PillGroup>
        <AppText variant="caption" color="secondaryText">
          {ROLE_DESCRIPTIONS[selectedRole]}
        </AppText>
      </LabelledGroup>
    </FormSheet>
  );
}
