import { existsSync, readFileSync, readdirSync } from "node:fs";
import path from "node:path";

const ENDINGS = [".ts", ".tsx", ".native.ts", ".native.tsx", ".web.ts", ".web.tsx"];

function importsOf(file) {
  const own = readFileSync(file, "utf8").matchAll(/^import (?!type )[^;]*?"(@\/|\.\/)([^"]+)";/gms);
  return [...own].flatMap(([, from, name]) =>
    ENDINGS.map((ending) =>
      path.join(from === "@/" ? "src" : path.dirname(file), name + ending),
    ).filter(existsSync),
  );
}

test("no source files import each other in a circle", () => {
  const files = readdirSync("src", { recursive: true }).filter((name) => /\.tsx?$/.test(name));
  const left = new Map(
    files.map((name) => [path.join("src", name), importsOf(path.join("src", name))]),
  );
  expect([...left.values()].flat().length).toBeGreaterThan(files.length);
  // Peel off files that import nothing that is left. Only circles, and what leads to them, remain.
  for (let size = -1; size !== left.size;) {
    size = left.size;
    left.forEach((imports, file) => imports.some((other) => left.has(other)) || left.delete(file));
  }
  expect([...left.keys()]).toEqual([]);
});
