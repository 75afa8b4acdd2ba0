import { getBody } from "../../../../test/client.ts";
import { createCheckedOutAsset, postTransaction } from "../../../../test/factories.ts";

export async function fetchConflicts(admin, query = {}) {
  return (await getBody(admin.get("/conflicts").query(query))).items;
}

/** The admin holds an asset for job J-118, and `member`'s check-out with `fields` is rejected. */
export async function createConflict(admin, member = admin, fields = {}) {
  const asset = await createCheckedOutAsset(admin, admin, { jobNumber: "J-118" });
  await postTransaction(member, { assetId: asset.id, type: "check_out", ...fields });
  return (await fetchConflicts(admin))[0];
}

export function patchConflict(admin, conflict, body) {
  return admin.patch(`/conflicts/${conflict.id}`, body);
}
