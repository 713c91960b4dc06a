import { transformSync } from "@babel/core";
import { buildSync } from "esbuild";
import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

const BINARIES: Partial<Record<string, string>> = {
  "linux x64": "linux64-bin/hermes",
  "darwin x64": "osx-bin/hermes",
  "darwin arm64": "osx-bin/hermes",
  "win32 x64": "win64-bin/hermes.exe",
};
const BUILD_FOLDER = "build/hermes";

const binary = BINARIES[`${process.platform} ${process.arch}`];

export const canRunHermes = binary !== undefined;

/** Runs a module's exported `run(input)` on the Hermes binary, and returns its JSON result. */
export function runOnHermes<Result>(modulePath: string, input: unknown = null): Result {
  if (!binary) throw new Error("hermes-engine-cli has no binary for this machine");
  const contents = `
    import "./tools/hermes/phone_globals";
    import { run } from "./${modulePath}";
    run(${JSON.stringify(input)}).then(
      (result) => print(JSON.stringify({ result })),
      (error) => print(JSON.stringify({ error: String(error.stack ?? error) })),
    );`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: process.cwd() },
    bundle: true,
    write: false,
    platform: "neutral",
    mainFields: ["module", "main"],
    conditions: ["react-native"],
    target: "es2020",
  });
  // The default profile lowers the syntax that this older Hermes lacks.
  const lowered = transformSync(outputFiles[0]?.text ?? "", {
    filename: "bundle.js",
    configFile: false,
    compact: false,
    presets: [
      ["babel-preset-expo", { unstable_transformProfile: "default", enableBabelRuntime: false }],
    ],
  });
  const script = path.join(BUILD_FOLDER, `${path.parse(modulePath).name}.js`);
  mkdirSync(BUILD_FOLDER, { recursive: true });
  writeFileSync(script, lowered?.code ?? "");

  const printed = execFileSync(path.join("node_modules/hermes-engine-cli", binary), [
    "-O",
    "-w",
    script,
  ]);
  const { result, error } = JSON.parse(String(printed)) as { result: Result; error?: string };
  if (error) throw new Error(`On Hermes: ${error}`);
  return result;
}
