import { subDays } from "date-fns";
import { hashPassword } from "../../src/crypto/passwords.ts";
import { hashPin } from "../../src/crypto/pins.ts";
import type { Executor } from "../../src/db/database.ts";
import { getFirstRow, matchRow } from "../../src/db/rows.ts";
import { assets, type AssetRow } from "../../src/db/schema/assets.ts";
import { members } from "../../src/db/schema/members.ts";
import { organisations } from "../../src/db/schema/organisations.ts";
import { transactions } from "../../src/db/schema/transactions.ts";
import { generateTagCode } from "../../src/modules/assets/tags.ts";
import { createUser } from "../../src/modules/auth/service.ts";
import { DEMO_ADMIN, DEMO_MEMBER, DEMO_PASSWORD } from "../demo-logins.ts";
import { DEV_ENVIRONMENT } from "../environment.ts";
import { CATALOGUE, TIME_ZONE } from "./catalogue.ts";
import { HISTORY_DAY_COUNT, simulateHistory } from "./history.ts";
import { SeededRandom } from "./random.ts";

const NAME_ONLY_MEMBERS = [
  "Dana Okafor",
  "Luc Bergeron",
  "Mei Tanaka",
  "Omar Haddad",
  "Jess Rivera",
  "Tom Walsh",
  "Ana Costa",
  "Noah Fraser",
];

export interface DemoShop {
  orgId: string;
  adminId: string;
  /** The demo admin, the demo member, then the members without a login. */
  memberIds: string[];
}

async function seedMembers(tx: Executor, orgId: string): Promise<string[]> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const pinSecret = process.env.PIN_SECRET || DEV_ENVIRONMENT.PIN_SECRET;
  const rows: (typeof members.$inferInsert)[] = [];

  for (const login of [DEMO_ADMIN, DEMO_MEMBER]) {
    const authUserId = await createUser(tx, { orgId, email: login.email, passwordHash });
    const role = login === DEMO_ADMIN ? "admin" : "member";
    rows.push({
      orgId,
      authUserId,
      role,
      displayName: login.displayName,
      kioskPinHash: hashPin(pinSecret, orgId, login.pin),
    });
  }
  for (const displayName of NAME_ONLY_MEMBERS) rows.push({ orgId, displayName, role: "member" });

  return (await tx.insert(members).values(rows).returning()).map((member) => member.id);
}

function seedAssets(
  tx: Executor,
  orgId: string,
  createdAt: string,
  random: SeededRandom,
): Promise<AssetRow[]> {
  const rows: (typeof assets.$inferInsert)[] = [];
  for (const [category, countsByName] of Object.entries(CATALOGUE)) {
    for (const [itemName, count] of Object.entries(countsByName)) {
      for (let unitNumber = 1; unitNumber <= count; unitNumber++) {
        const name = count === 1 ? itemName : `${itemName} #${unitNumber}`;
        const tagCode = generateTagCode();
        const serial = `SN${Math.floor(1e7 + random.getFraction() * 9e7)}`;
        rows.push({
          orgId,
          name,
          category,
          tagCode,
          normalizedTagCode: tagCode,
          serial,
          createdAt,
          statusChangedAt: createdAt,
        });
      }
    }
  }
  return tx.insert(assets).values(rows).returning();
}

/** Creates a heating and plumbing shop with its members, assets and three months of history. */
export async function seedShop(tx: Executor): Promise<DemoShop> {
  const random = new SeededRandom(20_270_109);
  const createdAt = subDays(new Date(), HISTORY_DAY_COUNT).toISOString();
  const { id: orgId } = getFirstRow(
    await tx
      .insert(organisations)
      .values({ name: "Northside Mechanical", plan: "shop", timeZone: TIME_ZONE, createdAt })
      .returning(),
  );
  const memberIds = await seedMembers(tx, orgId);

  for (const initialAsset of await seedAssets(tx, orgId, createdAt, random)) {
    const { asset, rows } = simulateHistory({ memberIds, random }, initialAsset);
    if (rows.length === 0) continue;
    await tx.insert(transactions).values(rows);
    await tx
      .update(assets)
      .set(asset)
      .where(matchRow(assets, orgId, asset.id));
  }
  return { orgId, adminId: getFirstRow(memberIds), memberIds };
}
