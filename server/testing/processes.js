import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

const CLI = fileURLToPath(new URL("../cli.js", import.meta.url));

/** The child gets only the settings given, so a developer's own never reach a test. */
function launch([file, ...args], env) {
  const child = spawn(file, args, { env: { PATH: process.env.PATH, ...env } });
  const output = { stdout: "", stderr: "" };
  for (const name of ["stdout", "stderr"])
    child[name]
      .setEncoding("utf8")
      .on("data", (text) => (output[name] += text));
  const ended = once(child, "close").then(([code]) => ({ code, ...output }));
  return { child, output, ended };
}

/** Runs `marine-assistance` to its end: `{ code, stdout, stderr }`. */
export const runCli = (args, env) =>
  launch([process.execPath, CLI, ...args], env).ended;

/**
 * Runs `marine-assistance serve`, or another `command` that prints its address, as a process.
 * `stop(signal)` resolves as `runCli` does.
 */
export async function spawnServer(
  env,
  command = [process.execPath, CLI, "serve"],
) {
  const { child, output, ended } = launch(command, env);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on("data", function findAddress() {
      const found = /http:\/\/[\w.]+:\d+(?=\D)/.exec(output.stdout);
      if (!found) return;
      child.stdout.off("data", findAddress);
      resolve(found[0]);
    });
    ended.then(
      ({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)),
      reject,
    );
  });
  return {
    url,
    pid: child.pid,
    output,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
  };
}
