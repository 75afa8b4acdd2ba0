import { callApi } from "./api";
import { getButton } from "./app";

export function createNameOnlyMember(admin, fields = {}) {
  return callApi(admin, "POST", "/members", { displayName: "Luc Bergeron", ...fields });
}

/** Answers one dialog per label, in order. */
export async function answerDialogs(page, ...labels) {
  for (const label of labels) await getButton(page.getByRole("alertdialog"), label).click();
}
