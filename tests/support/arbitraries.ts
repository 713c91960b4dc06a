import fc from "fast-check";

const PIECES = [
  "\n",
  "\n",
  "\n",
  "# ",
  "- ",
  "- [ ] ",
  "- [x] ",
  "1. ",
  "> ",
  "・",
  "＃　",
  "**",
  "*",
  " ",
  "　",
  "7i",
  "左肩",
  "⛳",
  "🏌",
  "https://a.example/x",
  "# What worked\n",
  "# 次回\n",
  "# Last time\n",
];

/** Text that is dense in the line grammar's markers. */
export const noteBodies = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 30, size: "max" })
  .map((pieces) => pieces.join(""));

/** Any text at all, with the characters that JSON and UTF-8 get wrong. */
export function anyText(maxLength: number) {
  const awkward = fc.constantFrom(
    "\ufeff",
    "\ud83d",
    "\0",
    '"',
    "\\",
    "\n",
    "\r",
    "\u2028",
    "砂",
    "🏌",
  );
  return fc.string({
    unit: fc.oneof(awkward, fc.string({ unit: "binary", minLength: 1, maxLength: 1 })),
    maxLength,
  });
}
