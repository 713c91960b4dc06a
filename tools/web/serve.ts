import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";

export interface Site {
  url: string;
  close(): void;
}

/** Serves the exported web build on a free loopback port. */
export async function serveBuild(folder = "dist"): Promise<Site> {
  const server = createServer(sirv(folder, { etag: true }));
  await new Promise<void>((listening) => server.listen(0, "127.0.0.1", listening));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
