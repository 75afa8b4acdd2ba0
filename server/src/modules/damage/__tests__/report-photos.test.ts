import { eq } from "drizzle-orm";
import { beforeEach, expect, it } from "vitest";
import { getBody } from "../../../../test/client.ts";
import {
  createOpenReport,
  fetchReports,
  setReportStatus,
} from "../../../../test/damage-factories.ts";
import { createKiosk, createMember, createOrganisation } from "../../../../test/factories.ts";
import { putPhoto } from "../../../../test/photo-factories.ts";
import { testServer } from "../../../../test/test-server.ts";
import { photos } from "../../../db/schema/photos.ts";

let admin;
let report;

beforeEach(async () => {
  ({ admin } = await createOrganisation());
  report = await createOpenReport(admin);
});

function putReportPhoto(index, { client = admin, file = undefined } = {}) {
  return putPhoto(client, `/damage/${report.id}/photos/${index}`, file);
}

it("lists photos by index, whatever the order of upload", async () => {
  const [lastPhotoUrl] = (await getBody(putReportPhoto(4))).photoUrls;

  const { photoUrls } = await getBody(putReportPhoto(0));

  expect(photoUrls).toEqual([expect.any(String), lastPhotoUrl]);
});

it("stores one photo when an upload is repeated concurrently", async () => {
  await Promise.all(Array.from({ length: 6 }, () => getBody(putReportPhoto(0))));

  expect(await fetchReports(admin)).toMatchObject([{ photoUrls: [expect.any(String)] }]);
  expect(await testServer.db.$count(photos, eq(photos.orgId, admin.organisation.id))).toBe(1);
});

it("rejects a sixth photo", async () => {
  const response = await putReportPhoto(5);

  expect(response.body.message).toBe("index value 5 exceeds maximum 4");
});

it("rejects a photo from anyone but the reporter", async () => {
  const response = await putReportPhoto(0, { client: await createMember(admin) });

  expect(response.status).toBe(403);
});

it("keeps the report when a photo is invalid", async () => {
  const response = await putReportPhoto(0, { file: Buffer.from("not an image") });

  expect(response.body.code).toBe("invalid_photo");
  expect(await fetchReports(admin)).toMatchObject([{ status: "open", photoUrls: [] }]);
});

it("accepts a photo that arrives after the repair", async () => {
  await setReportStatus(admin, report, "resolved");

  expect((await getBody(putReportPhoto(0))).photoUrls).toHaveLength(1);
});

it.each([
  ["a member", createMember, 200],
  ["a kiosk", createKiosk, 404],
])("answers the download by %s", async (_name, createReader, expectedStatus) => {
  const [photoUrl] = (await getBody(putReportPhoto(0))).photoUrls;
  const reader = await createReader(admin);

  expect((await reader.get(photoUrl)).status).toBe(expectedStatus);
});

it("keeps photos apart when another organisation uses the same report id", async () => {
  const { admin: outsider } = await createOrganisation();
  await createOpenReport(outsider, { clientId: report.id });

  await getBody(putReportPhoto(0));

  expect(await fetchReports(outsider)).toMatchObject([{ id: report.id, photoUrls: [] }]);
});
