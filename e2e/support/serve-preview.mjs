import { createServer } from "node:http";
import sirv from "sirv";

const server = createServer(sirv("dev/preview/dist", { single: true, etag: true }));
server.listen(0, "127.0.0.1", () =>
  console.log(`Preview at http://127.0.0.1:${server.address().port}`),
);
