import { spawnSync } from "node:child_process";
import { networkInterfaces } from "node:os";
import concurrently from "concurrently";
import { toString as renderQrCode } from "qrcode";
import { DEMO_ADMIN, DEMO_MEMBER, DEMO_PASSWORD } from "../server/dev/demo-logins";

const PORT = process.env.PORT ?? "3000";
const METRO_PORT = process.env.METRO_PORT ?? "8081";
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "8082";

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === "IPv4" && !address.internal)?.address ??
    "localhost"
  );
}

async function printAddresses(): Promise<void> {
  const phoneUrl = `exp://${getLanAddress()}:${METRO_PORT}`;
  console.log(`
${await renderQrCode(phoneUrl, { type: "terminal", small: true })}
  Phone     ${phoneUrl} (scan the code with Expo Go)
  Preview   http://localhost:${PREVIEW_PORT}
  API       http://localhost:${PORT}

  Admin     ${DEMO_ADMIN.email}, kiosk PIN ${DEMO_ADMIN.pin}
  Member    ${DEMO_MEMBER.email}, kiosk PIN ${DEMO_MEMBER.pin}
  Password  ${DEMO_PASSWORD}
`);
}

async function startDevelopment(): Promise<void> {
  const preparation = spawnSync("npm run --silent db:prepare", {
    cwd: "server",
    shell: true,
    stdio: "inherit",
  });
  if (preparation.status !== 0) process.exit(1);
  await printAddresses();

  // Offline mode skips Expo's account and version checks, so Metro starts without internet access.
  const env = { EXPO_PUBLIC_API_PORT: PORT, EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1" };
  await concurrently(
    [
      { name: "api", command: "npm run --silent dev", cwd: "server" },
      { name: "phone", command: `expo start dev/phone --port ${Number(METRO_PORT)}`, env },
      { name: "preview", command: `expo start dev/preview --port ${Number(PREVIEW_PORT)}`, env },
    ],
    { killOthersOn: ["failure"], prefixColors: ["auto"] },
  ).result;
}

startDevelopment().catch(() => process.exit(1));
