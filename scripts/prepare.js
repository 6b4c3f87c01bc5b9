// npm runs "prepare" after an install in the checkout, and before it packs, which it also does to
// install from a git URL. It never runs it for a tarball, which holds the app already built.
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";

const PATCH_PACKAGE = "node_modules/patch-package/index.js";

const { npm_command, npm_execpath, npm_package_resolved } = process.env;

function runNode(...args) {
  const { status } = spawnSync(process.execPath, args, {
    // Standard output is npm's: scripts read the tarball's name from it.
    stdio: ["ignore", 2, 2],
    // These would make the build's own install build again, or install nothing.
    env: {
      ...process.env,
      npm_package_resolved: undefined,
      npm_config_dry_run: undefined,
    },
  });
  if (status !== 0) process.exit(status ?? 1);
}

// The patches are all to the app's libraries, which an install of the server alone leaves out.
if (existsSync(PATCH_PACKAGE) && existsSync("node_modules/expo"))
  runNode(PATCH_PACKAGE, "--error-on-fail");

if (["pack", "publish"].includes(npm_command) || npm_package_resolved)
  runNode(npm_execpath, "run", "build");
