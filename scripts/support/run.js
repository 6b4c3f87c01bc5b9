import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Runs a program in the project, with its output shown, and throws if it fails. */
export async function run(command, args, { cwd = ".", env } = {}) {
  const child = spawn(command, args, {
    cwd: join(ROOT, cwd),
    env: { ...process.env, ...env },
    stdio: "inherit",
    // npm and npx are batch files on Windows.
    shell: process.platform === "win32" && command.startsWith("np"),
  });
  const [code] = await once(child, "exit");
  if (code !== 0)
    throw new Error(`${command} ${args.slice(0, 3).join(" ")} failed.`);
}

/** Runs Expo's command line on the demo app, with no call to Expo's servers. */
export const expo = (args, { cwd = "mobile", env } = {}) =>
  run("npx", ["expo", ...args], {
    cwd,
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      DEMO_BUILD: "1",
      INSURER_FILE: "",
      ...env,
    },
  });
