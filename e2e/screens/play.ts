import type { Language } from "@ttb/core/schemas/common";
import type { Browser } from "playwright-core";
import type { Demo } from "../support/demo";
import { openPhone, type Phone } from "../support/phone";
import { wordsIn, type Scene, type Visit } from "./scene";

/** Long enough for a sheet or a screen to finish sliding in. */
const SETTLE_MS = 400;

export type Inspect = (phone: Phone, scene: Scene, language: Language) => Promise<void>;

async function stage(phone: Phone, scene: Scene, path: string, language: Language, stored: object) {
  const { page } = phone;
  const t = wordsIn(language);
  const preferences = JSON.stringify({ state: { language }, version: 0 });
  // Every scene starts from what the preparation left on the device, whatever the one before it did.
  await page.evaluate(
    `Object.assign(localStorage, ${JSON.stringify({ ...stored, "ttb.preferences": preferences })}); null`,
  );
  await phone.open(path);
  await phone.role("heading").first().waitFor();
  await scene.act?.(phone, t);
  if (scene.shows) await phone.see(t(scene.shows));
  if (!scene.busy) await phone.role("progressbar").first().waitFor({ state: "hidden" });
  await page.waitForTimeout(SETTLE_MS);
  await page.evaluate("document.fonts.ready.then(() => undefined)");
}

/** Brings up each scene of a visit in each language for `inspect`. Returns what the app logged as errors. */
export async function play(
  browser: Browser,
  demo: Demo,
  visit: Visit,
  languages: readonly Language[],
  inspect: Inspect,
) {
  // A service worker would answer calls out of reach of a scene.
  const phone = await openPhone(browser, demo.url, { serviceWorkers: "block" });
  phone.tolerate(/ERR_INTERNET_DISCONNECTED|status of 500/);
  try {
    await phone.open();
    await visit.prepare?.(phone, demo);
    const prepared = phone.page.url().replace(/^.*?\/app\/?/, "");
    const stored = JSON.parse(await phone.storage());

    for (const scene of visit.scenes) {
      const { calls, path = prepared } = scene;
      const address = typeof path === "string" ? path : await path(demo);
      if (calls) await phone.page.route((url) => url.origin === demo.url && calls.to.test(url.pathname), calls.answer);
      for (const language of languages) {
        await stage(phone, scene, address, language, stored).catch((cause) => {
          throw new Error(`Could not reach ${scene.name} in ${language}`, { cause });
        });
        await inspect(phone, scene, language);
      }
      await phone.page.unrouteAll({ behavior: "ignoreErrors" });
    }
    return phone.faults();
  } finally {
    await phone.close();
  }
}
