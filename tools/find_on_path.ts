import { existsSync } from "node:fs";
import path from "node:path";

export function findOnPath(name: string): string | undefined {
  return (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((folder) => [path.join(folder, name), path.join(folder, `${name}.exe`)])
    .find(existsSync);
}
