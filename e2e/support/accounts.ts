import { callApi, createAsset } from "./api";
import { getButton } from "./app";

export function createNameOnlyMember(admin, fields = {}) {
  return callApi(admin, "POST", "/members", { displayName: "Luc Bergeron", ...fields });
}

export function createAssets(admin, assetCount) {
  return Promise.all(Array.from({ length: assetCount }, () => createAsset(admin)));
}

/** Answers one dialog per label, in order. */
export async function answerDialogs(page, ...labels) {
  for (const label of labels) await getButton(page.getByRole("alertdialog"), label).click();
}
