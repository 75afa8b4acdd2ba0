import { execFile, type ExecFileException } from "node:child_process";
import { extname } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { ApiError } from "../../http/errors.ts";
import type { ImportFile } from "./reader/import-file.ts";
import type { ReaderOutput } from "./reader/main.ts";
import type { ReadOptions } from "./schemas.ts";

const MAX_HEAP_MB = 256;
const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;
const TIMEOUT_MS = 30_000;

// The extension is .ts in the source and .js in the build.
const ENTRY_PATH = fileURLToPath(
  new URL(`reader/main${extname(import.meta.url)}`, import.meta.url),
);

async function runReader(file: Buffer, options: ReadOptions): Promise<ReaderOutput> {
  const nodeArguments = [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MB}`];
  const execution = promisify(execFile)(
    process.execPath,
    [...nodeArguments, ENTRY_PATH, JSON.stringify(options)],
    { timeout: TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTES, killSignal: "SIGKILL" },
  );
  // An early exit breaks the pipe, and `execution` reports that exit.
  execution.child.stdin?.on("error", () => undefined).end(file);

  try {
    return JSON.parse((await execution).stdout);
  } catch (error) {
    const { signal, code } = error as ExecFileException;
    if (!signal && code !== "ERR_CHILD_PROCESS_STDIO_MAXBUFFER") throw error;
    const message = `file expands beyond the limit of ${MAX_HEAP_MB} MB or ${TIMEOUT_MS / 1000} s to read`;
    throw new ApiError(413, "content_too_large", message);
  }
}

let lastRun: Promise<unknown> = Promise.resolve();

/**
 * Reads `file` in a process of its own, one at a time. A small workbook can expand to gigabytes,
 * and only a process, unlike a worker thread, can run out of memory without ending the server.
 */
export async function readFileInSubprocess(
  file: Buffer,
  options: ReadOptions,
): Promise<ImportFile> {
  const run = lastRun.then(() => runReader(file, options));
  lastRun = Promise.allSettled([run]).then(() => undefined);

  const output = await run;
  if ("code" in output)
    throw new ApiError(output.status, output.code, output.message, output.details);
  return output;
}
