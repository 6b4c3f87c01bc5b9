// npm runs "prepare" before it packs, which it also does to install from a git URL. It runs it
// after a plain install in the checkout too, and that needs no build.
import { spawnSync } from "node:child_process";

const { npm_command, npm_execpath, npm_package_resolved } = process.env;

if (["pack", "publish"].includes(npm_command) || npm_package_resolved) {
  // Standard output is npm's: scripts read the tarball's name from it.
  const { status } = spawnSync(
    process.execPath,
    [npm_execpath, "run", "build"],
    {
      stdio: ["ignore", 2, 2],
      // These would make the build's own install build again, or install nothing.
      env: {
        ...process.env,
        npm_package_resolved: undefined,
        npm_config_dry_run: undefined,
      },
    },
  );
  process.exitCode = status ?? 1;
}
