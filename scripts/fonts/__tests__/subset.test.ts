import { readFileSync } from "node:fs";
import { Blob, Face } from "harfbuzzjs";
import { expect, test } from "vitest";
import { interfaceCharacters, subsetPath, WEIGHTS } from "../characters";

test.each(Object.keys(WEIGHTS))("the %s Chinese font has every character of the interface", (weight) => {
  const font = new Face(new Blob(new Uint8Array(readFileSync(subsetPath(weight))).buffer));
  const drawn = new Set(font.collectUnicodes());
  const used = [...interfaceCharacters()];

  expect(used).toEqual(expect.arrayContaining(["票", "周", "。"]));
  expect(used.filter((character) => !drawn.has(character.codePointAt(0)!)).join(""), "run `npm run fonts`").toBe("");
});
