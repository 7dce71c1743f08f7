import type { Language } from "@ttb/core/schemas/common";
import { createInstance } from "i18next";
import type { Route } from "playwright-core";
import { en } from "../../frontend/i18n/locales/en";
import { id } from "../../frontend/i18n/locales/id";
import { ms } from "../../frontend/i18n/locales/ms";
import { th } from "../../frontend/i18n/locales/th";
import { zh } from "../../frontend/i18n/locales/zh";
import type { Demo } from "../support/demo";
import type { Phone } from "../support/phone";

/** Gives the app's own words for a key. */
export type Words = (key: string, values?: Record<string, unknown>) => string;

/** One screen in one state. */
export interface Scene {
  name: string;
  /** Under /app/. Default: where the visit's preparation ended. */
  path?: string | ((demo: Demo) => Promise<string>);
  act?: (phone: Phone, t: Words) => Promise<unknown>;
  /** The key of words that prove the state was reached. */
  shows?: string;
  /** What happens to the calls whose path matches. */
  calls?: { to: RegExp; answer: (route: Route) => Promise<unknown> };
  /** Its spinner is meant to stay. */
  busy?: boolean;
}

/** Scenes that share a phone, prepared once and in English. */
export interface Visit {
  name: string;
  prepare?: (phone: Phone, demo: Demo) => Promise<unknown>;
  scenes: Scene[];
}

const i18n = createInstance();
const resources = Object.entries({ en, zh, ms, th, id }).map(([language, translation]) => [language, { translation }]);
await i18n.init({ resources: Object.fromEntries(resources), interpolation: { escapeValue: false } });

export const wordsIn = (language: Language): Words => i18n.getFixedT(language) as Words;

const WHOLE_API = /^\/(?!app\/)/;
const SERVER_FAULT = { type: "about:blank", title: "Internal error", status: 500, code: "internal" };

export const offline = (scene: Scene): Scene => ({
  ...scene,
  name: `${scene.name}-offline`,
  shows: "common.offline",
  calls: { to: WHOLE_API, answer: (route) => route.abort("internetdisconnected") },
});

/** The scene, and what it looks like while its call is under way, when that fails, offline, and with an empty answer. */
export function withStates(scene: Scene, to: RegExp, empty?: { json: object; shows: string }): Scene[] {
  const state = (name: string, answer: (route: Route) => Promise<unknown>, rest: Partial<Scene>): Scene => ({
    ...scene,
    name: `${scene.name}-${name}`,
    calls: { to, answer },
    ...rest,
  });
  return [
    scene,
    state("loading", async () => undefined, { shows: undefined, busy: true }),
    state("error", (route) => route.fulfill({ status: 500, json: SERVER_FAULT }), { shows: "common.retry" }),
    ...(empty ? [state("empty", (route) => route.fulfill({ json: empty.json }), { shows: empty.shows })] : []),
    // Where taps lead to the screen, the calls on the way there must still be answered.
    scene.act
      ? state("offline", (route) => route.abort("internetdisconnected"), { shows: "common.offline" })
      : offline(scene),
  ];
}

/** An act that taps the words of each key in turn. */
export const tap =
  (...keys: string[]) =>
  async (phone: Phone, t: Words) => {
    for (const key of keys)
      await phone.tap(phone.page.getByText(t(key), { exact: true }).filter({ visible: true }).first());
  };
