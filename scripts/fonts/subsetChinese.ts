// Cuts Noto Sans SC, 10 MB a weight, down to the characters that we use.
import { readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { catalogueCharacters, interfaceCharacters, subsetPath, WEIGHTS } from "./characters";

const require = createRequire(import.meta.url);
const subsetFont = require("subset-font") as (font: Buffer, text: string, options: object) => Promise<Buffer>;

/** The font's copyright and licence notices. */
const NOTICE_NAME_IDS = [0, 13, 14];

const latin = Array.from({ length: 0x100 - 0x20 }, (_, index) => String.fromCharCode(0x20 + index));
// The bullet is left to the system: this font's is the same as its middle dot, which parts a line's facts.
const characters = new Set([...latin, ..."–—‘’“”…→−≈", ...interfaceCharacters(), ...catalogueCharacters()]);

for (const [weight, folder] of Object.entries(WEIGHTS)) {
  const whole = await readFile(require.resolve(`@expo-google-fonts/noto-sans-sc/${folder}/NotoSansSC_${folder}.ttf`));
  const subset = await subsetFont(whole, [...characters].join(""), {
    preserveNameIds: NOTICE_NAME_IDS,
    noLayoutClosure: true,
  });
  await writeFile(subsetPath(weight), subset);
  process.stdout.write(`${weight}: ${characters.size} characters, ${Math.round(subset.length / 1024)} KB\n`);
}
