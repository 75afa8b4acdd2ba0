import { callApi, createMember, createOrganisation } from "./api";
import { getButton } from "./app";

export const MEMBER_PIN = "7305";

/** Returns the sessions of a new organisation. Its member, Priya Nair, has `MEMBER_PIN`. */
export async function createOrganisationWithKiosk() {
  const admin = await createOrganisation();
  const member = await createMember(admin);
  await callApi(admin, "PATCH", `/members/${member.member.id}`, { kioskPin: MEMBER_PIN });
  return { admin, member, kiosk: await callApi(admin, "POST", "/kiosks", { name: "Tool crib" }) };
}

export async function pressDigits(page, digits) {
  for (const digit of digits) await getButton(page, digit).click();
}

export async function enterPin(page, pin = MEMBER_PIN) {
  await pressDigits(page, pin);
  await getButton(page, "Continue").click();
}

/** Makes an empty visit, because the PIN screen does not show whether the assets have synced. */
export async function waitForKioskSync(page) {
  await enterPin(page);
  await getButton(page, "Find an asset").click({ trial: true });
  await getButton(page, "Done").click();
}
