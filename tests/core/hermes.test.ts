import { canRunHermes, runOnHermes } from "../../tools/hermes/run_on_hermes";
import { run } from "../support/core_tour";

(canRunHermes ? test : test.skip)("core gives the same results on Hermes as on Node", async () => {
  expect(runOnHermes("tests/support/core_tour.ts")).toEqual(
    JSON.parse(JSON.stringify(await run())),
  );
});
