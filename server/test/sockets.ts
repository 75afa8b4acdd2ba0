import { once } from "node:events";
import { onTestFinished } from "vitest";
import { WebSocket } from "ws";
import { testServer } from "./test-server.ts";

/** Resolves once the server has accepted or rejected the client's access token. */
export async function openSocket(client, serverUrl = testServer.url) {
  const socket = new WebSocket(`${serverUrl.replace("http", "ws")}/ws`);
  onTestFinished(() => socket.terminate());
  const messages = [];
  socket.on("message", (data) => messages.push(JSON.parse(data.toString())));
  const closeCode = once(socket, "close").then(([code]) => code);

  await once(socket, "open");
  socket.send(JSON.stringify({ accessToken: client.accessToken }));
  await Promise.race([once(socket, "message"), closeCode]);
  return {
    messages,
    closeCode,
    listTopics: () => messages.flatMap((message) => message.topics ?? []),
  };
}
