import { execFileSync } from "node:child_process";

import { averageOfTenths } from "@/core/average";
import { put } from "@/core/notebook/edits";
import { roundFieldsOf, roundForm, saveRound, stepStrokes } from "@/core/rounds/round_form";
import { roundStats, scoreOf } from "@/core/rounds/scoring";
import { logSpeed, metresPerSecond, speedForm, startingClub } from "@/core/speed/speed_form";
import { statsByClub } from "@/core/speed/speed_stats";

import { openWith } from "../support/notebooks";
import { aRound, aSpeed, clubId } from "../support/records";

const typedSpeed = (mph) => speedForm.safeParse({ mph, date: "2027-01-09", note: "" });
function typedRound(strokes, fields = {}) {
  const blank = roundFieldsOf(undefined);
  return roundForm.safeParse({
    ...blank,
    holes: blank.holes.map((hole, index) => ({ ...hole, strokes: strokes[index] ?? "" })),
    ...fields,
  });
}

test.each([
  ["98.5", 98.5],
  ["９８．５", 98.5],
  ["98,5", 98.5],
  ["　98.5 ", 98.5],
  ["９８。５", 98.5],
  ["20", 20],
  ["200.0", 200],
])("%j is %d mph", (typed, mph) => {
  expect(typedSpeed(typed).data.mph).toBe(mph);
});

test.each([
  "",
  "1e2",
  "98.55",
  "19.9",
  "200.1",
  "250",
  "-98",
  "9 8",
  "0x62",
  "9²",
  "98mph",
  "1,000",
])("%j is refused as a speed, by its rule", (typed) => {
  expect(typedSpeed(typed).error.issues.map((issue) => issue.message)).toEqual(["mph:0"]);
});

test.each(["0", "16", "4.5", "four"])("%j is refused as strokes", (typed) => {
  expect(typedRound([typed]).error.issues).toMatchObject([
    { path: ["holes", 0, "strokes"], message: "strokes:0" },
  ]);
});

test("averages round half up for every pair of neighbouring speeds", () => {
  expect([
    averageOfTenths(980 + 981, 2),
    averageOfTenths(981 + 988, 2),
    averageOfTenths(2_440, 3),
  ]).toEqual([98.1, 98.5, 81.3]);
  for (let tenths = 200; tenths < 2_000; tenths++) {
    const entries = [aSpeed({ mph: tenths / 10 }), aSpeed({ mph: (tenths + 1) / 10 })];
    expect(statsByClub(entries).get(clubId("Driver")).average).toBe((tenths + 1) / 10);
  }
});

test("m/s is shown to one decimal", () => {
  expect([metresPerSecond(89.5), metresPerSecond(40)]).toEqual([40, 17.9]);
});

describe("a round's score", () => {
  const nine = (strokes) => Array(9).fill(strokes);
  test.each([
    [[...nine("5"), ...nine("４")], {}, { out: 45, in: 36, total: 81 }],
    [nine("5"), { outManual: "50", inManual: "40" }, { out: 45, in: 40, total: 85 }],
    [nine("5").slice(1), { outManual: "44" }, { out: 44, in: null, total: null }],
    [nine("5").slice(1), {}, { out: null, in: null, total: null }],
  ])("comes from nine filled holes, else the typed value", (strokes, typed, score) => {
    expect(scoreOf(typedRound(strokes, typed).data)).toEqual(score);
  });

  test("keeps a hidden total, and refuses a wrong one only while it shows", () => {
    expect(typedRound(nine("5"), { outManual: "50" }).data.outManual).toBe(50);
    expect(typedRound(nine("5"), { outManual: "8" }).success).toBe(true);
    expect(typedRound([], { outManual: "8", inManual: "136" }).error.issues).toHaveLength(2);
  });

  test("counts towards the statistics only when complete", () => {
    const incomplete = aRound({ outManual: 30 });
    expect(roundStats([incomplete])).toEqual({ counted: 0, best: null, average: null });
    const complete = [41, 41, 41, 42].map((inManual) => aRound({ outManual: 40, inManual }));
    expect(roundStats([incomplete, ...complete])).toEqual({ counted: 4, best: 81, average: 81.3 });
  });

  test("reopens as it was typed", async () => {
    const store = await openWith();
    await store.commit(
      saveRound(
        store.notebook,
        "r",
        typedRound(["", "7"], { course: "Hills", inManual: "40" }).data,
      ),
    );
    const fields = roundFieldsOf(store.notebook.rounds.get("r"));
    expect([
      fields.holes[0].strokes,
      fields.holes[1].strokes,
      fields.course,
      fields.inManual,
    ]).toEqual(["", "7", "Hills", "40"]);
  });

  test("steps from par and stays within the rule", () => {
    expect([
      stepStrokes("", 1),
      stepStrokes("", -1),
      stepStrokes("15", 1),
      stepStrokes("1", -1),
    ]).toEqual(["4", "3", "15", ""]);
  });
});

test("speeds go by day, then by when they were entered, and the trend runs forward", async () => {
  const entries = [
    ["2027-01-02", "03", 91],
    ["2027-01-01", "04", 90],
    ["2027-01-02", "05", 92],
  ];
  const { notebook } = await openWith(
    entries.map(([date, day, mph]) =>
      put("speedEntries", aSpeed({ date, mph, createdAt: `2027-01-${day}T00:00:00.000Z` })),
    ),
  );
  expect(statsByClub(notebook.speedEntries.list()).get(clubId("Driver"))).toMatchObject({
    trend: [90, 91, 92],
    best: 92,
    average: 91,
  });
});

test("the picker starts on Driver, then on the club last used", async () => {
  const store = await openWith();
  expect(startingClub(store.notebook).name).toBe("Driver");
  await store.commit(logSpeed(store.notebook, "s", clubId("7i"), typedSpeed("80").data));
  expect(startingClub(store.notebook).name).toBe("7i");
});

// In a process of its own, because a running one cannot change its time zone.
test.each([
  ["Asia/Tokyo", "2027-01-09T07:30+09:00"],
  ["America/Los_Angeles", "2027-01-09T20:00-08:00"],
])("in %s, %s is the 9th", (TZ, instant) => {
  const script = `const { localDay, noonOf } = require("./src/core/time.ts"); console.log(localDay(new Date("${instant}")), localDay(noonOf("2027-01-09")))`;
  const printed = execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", script], {
    env: { ...process.env, TZ },
  });
  expect(String(printed).trim()).toBe("2027-01-09 2027-01-09");
});
