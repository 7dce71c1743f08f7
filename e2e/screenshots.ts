import path from "node:path";
import { LANGUAGES, type Language } from "@ttb/core/schemas/common";
import { Command, Option } from "commander";
import { buildWeb } from "../scripts/build/web";
import { CHROMIUM_PATH } from "../scripts/chromium";
import { ROOT } from "../scripts/run";
import { play, type Inspect } from "./screens/play";
import { VISITS } from "./screens/visits";
import { startDemo } from "./support/demo";
import { launchBrowser } from "./support/phone";

const HEIGHTS: Record<string, number> = { 320: 568, 390: 844 };
const LONG_HEIGHT = 1600;
const PHONES_AT_ONCE = 3;

const program = new Command("npm run screenshots --")
  .description("Saves a picture of each screen and state as <screen>.<language>.<width>.png")
  .addOption(new Option("-l, --languages <codes...>").choices(LANGUAGES).default(LANGUAGES))
  .addOption(new Option("-w, --widths <pixels...>").choices(Object.keys(HEIGHTS)).default(Object.keys(HEIGHTS)))
  .option("-o, --only <parts...>", "only the screens whose name has one of these parts")
  .option("--long", "a tall window, to show what a phone has to scroll to")
  .option("--out <folder>", "where to save them", path.join(ROOT, "screenshots"))
  .parse();
const options = program.opts<{ languages: Language[]; widths: string[]; only?: string[]; long?: true; out: string }>();

const wanted = ({ name }: { name: string }) => options.only?.some((part) => name.includes(part)) ?? true;
const visits = VISITS.map((visit) => ({ ...visit, scenes: visit.scenes.filter(wanted) })).filter(
  ({ scenes }) => scenes.length,
);
if (visits.length === 0) {
  program.error(
    `No such screen. There are: ${VISITS.flatMap(({ scenes }) => scenes.map(({ name }) => name)).join(", ")}`,
  );
}
if (!CHROMIUM_PATH) program.error("Install Chromium, or set CHROMIUM_PATH.");

if (!process.env.WEB_DIR) await buildWeb();
const [demo, browser] = await Promise.all([startDemo(), launchBrowser()]);
const faults: unknown[] = [];
let saved = 0;

const capture: Inspect = async ({ page }, { name }, language) => {
  for (const width of options.widths) {
    await page.setViewportSize({ width: Number(width), height: options.long ? LONG_HEIGHT : HEIGHTS[width]! });
    // Whatever measures itself draws again after the resize.
    await page.waitForTimeout(250);
    await page.screenshot({ path: path.join(options.out, `${name}.${language}.${width}.png`) });
    saved += 1;
  }
};

async function playRemaining() {
  for (let visit = visits.shift(); visit; visit = visits.shift()) {
    console.log(`Visiting ${visit.name}…`);
    faults.push(...(await play(browser, demo, visit, options.languages, capture).catch((error: unknown) => [error])));
  }
}

await Promise.all(Array.from({ length: PHONES_AT_ONCE }, playRemaining));
await Promise.all([browser.close(), demo.stop()]);
for (const fault of faults) console.error(fault);
console.log(`Saved ${saved} pictures in ${options.out}`);
process.exitCode = faults.length > 0 ? 1 : 0;
