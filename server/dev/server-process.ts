import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { DEV_ENVIRONMENT } from "./environment.ts";

const SERVER_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
const PINO_ERROR_PREFIX = '{"level":50';

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Resolves with the exit code, which is null when the signal killed the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs a server entry point in a process of its own, on loopback, and waits until it listens. */
export async function spawnServer(
  environment: Record<string, string>,
  entryPath = "src/main.ts",
): Promise<ServerProcess> {
  const loaderOptions = entryPath.endsWith(".ts") ? ["--import", "tsx"] : [];
  const child = spawn(process.execPath, [...loaderOptions, entryPath], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      ...DEV_ENVIRONMENT,
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
      ...environment,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitCode = once(child, "exit").then(([code]) => code as number | null);

  const port = await new Promise<number>((resolve, reject) => {
    createInterface({ input: child.stdout }).on("line", (line) => {
      if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).port);
      if (line.startsWith(PINO_ERROR_PREFIX)) console.error(line);
    });
    void exitCode.then((code) =>
      reject(new Error(`${entryPath} exited with code ${code} before listening`)),
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exitCode;
    },
  };
}
