import { execFileSync } from "node:child_process";
import { test } from "@playwright/test";

import { PYTHON_PATH, SERVER_DIRECTORY } from "../../scripts/start-stack";
import { getAddresses } from "../support/addresses";

test("seeds the dev accounts", () => {
  execFileSync(PYTHON_PATH, ["-m", "dev.processes", "seed"], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...getAddresses().environment },
    stdio: "inherit",
  });
});
