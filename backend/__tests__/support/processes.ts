import { spawn } from "node:child_process";
import { once } from "node:events";
import type { Variables } from "@/settings";
import { ADMIN_TOKEN, ApiClient } from "./client";
import { ROOT } from "./databases";

/** Node's arguments for a TypeScript file of this checkout. */
export const fromSource = (file: string) => ({ cwd: ROOT, args: ["--import", "tsx", file] });

const FROM_SOURCE = fromSource("backend/cli/main.ts");

/** A real `ttb` process. It inherits none of this one's settings, so a test cannot reach a developer's database. */
export function spawnTtb(args: string[], env: Variables = {}, program = FROM_SOURCE) {
  const { PATH, HOME, TMPDIR } = process.env;
  const child = spawn(process.execPath, [...program.args, ...args], {
    cwd: program.cwd,
    env: { PATH, HOME, TMPDIR, PORT: "0", ADMIN_TOKEN, ...env },
  });
  const output = { stdout: "", stderr: "" };
  child.stdout.setEncoding("utf8").on("data", (text) => (output.stdout += text));
  child.stderr.setEncoding("utf8").on("data", (text) => (output.stderr += text));
  const exited = once(child, "close").then(([code]) => code as number | null);

  return {
    child,
    output,
    exited,
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
    /** The first group of `pattern`, once the process has printed it. */
    printed(pattern: RegExp) {
      return new Promise<string>((resolve, reject) => {
        const look = () => {
          const match = pattern.exec(output.stdout);
          if (!match) return;
          child.stdout.off("data", look);
          resolve(match[1] ?? match[0]);
        };
        child.stdout.on("data", look);
        look();
        void exited.then((code) => reject(new Error(`ttb ${args.join(" ")} exited with ${code}: ${output.stderr}`)));
      });
    },
  };
}

/** Runs a command to its end. */
export async function runTtb(args: string[], env?: Variables, program = FROM_SOURCE) {
  const { exited, output } = spawnTtb(args, env, program);
  const code = await exited;
  return { code, ...output };
}

/** Starts `demo` or `serve`, and waits until it can sell. */
export async function startTtb(args: string[], env: Variables, program = FROM_SOURCE) {
  const ttb = spawnTtb(args, env, program);
  const url = await ttb.printed(/(http:\/\/[^\s"]+)\/app\//);
  return { ...ttb, url, api: new ApiClient(url) };
}

export type TtbServer = Awaited<ReturnType<typeof startTtb>>;
