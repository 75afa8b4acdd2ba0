import { buffer } from "node:stream/consumers";
import { ApiError } from "../../../http/errors.ts";
import { readImportFile, type ImportFile } from "./import-file.ts";

// The subprocess of `readFileInSubprocess`: the file on stdin, the options as a JSON argument,
// and a `ReaderOutput` on stdout.

const MAX_BUFFER_BYTES = 256 * 1024 * 1024;
const MEMORY_CHECK_INTERVAL_MS = 10;

export type ReaderOutput = ImportFile | Pick<ApiError, "status" | "code" | "message" | "details">;

// The heap limit does not count the buffers into which a workbook is decompressed.
function enforceBufferLimit(): void {
  if (process.memoryUsage().arrayBuffers > MAX_BUFFER_BYTES) process.kill(process.pid, "SIGKILL");
}

async function readInput(): Promise<ReaderOutput> {
  try {
    return await readImportFile(await buffer(process.stdin), JSON.parse(process.argv[2] ?? "{}"));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { status, code, message, details } = error;
    return { status, code, message, details };
  }
}

setInterval(enforceBufferLimit, MEMORY_CHECK_INTERVAL_MS).unref();
process.stdout.write(JSON.stringify(await readInput()));
