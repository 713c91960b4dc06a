import { en } from "@/i18n/en";
import { ja } from "@/i18n/ja";

function placeholders(strings, prefix = "") {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string"
      ? // English can spell a count of one out, and leave what goes with it unsaid.
        `${prefix}${key}: ${key.endsWith("_one") ? "" : (value.match(/{{\w+}}/g) ?? []).sort()}`
      : placeholders(value, `${prefix}${key}.`),
  );
}

test("Japanese has every string, with the same placeholders", () => {
  expect(placeholders(ja).sort()).toEqual(placeholders(en).sort());
});
