import { isDeepStrictEqual } from "node:util";

import { loadSavedPages, readSavedPage } from "./saved_pages";

const [folder] = process.argv.slice(2);
if (!folder) throw new Error("Usage: npm run check:pages -- FOLDER");

const pages = loadSavedPages(folder);
const wrong = pages.filter((page) => {
  const { image, siteName, ...rest } = page.expected;
  const expected = {
    ...rest,
    thumbnailUrl: image,
    siteName: siteName ?? new URL(page.url).hostname,
  };
  const actual = readSavedPage(page);
  if (isDeepStrictEqual(actual, expected)) return false;
  console.log(page.file, { expected, actual });
  return true;
});
console.log(`${pages.length - wrong.length} passed, ${wrong.length} failed`);
process.exitCode = Number(wrong.length > 0);
