import { afterAll } from "vitest";
import { testServer } from "./test-server.ts";

afterAll(() => testServer.stop());
