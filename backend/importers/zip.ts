import { buffer } from "node:stream/consumers";
import yauzl from "yauzl";
import { Refusal } from "./findings";
import type { UploadedFile } from "./job";
import { megabytes, MOST_ZIP_ENTRIES } from "./limits";

export function isZip({ bytes }: UploadedFile): boolean {
  return bytes.subarray(0, 4).equals(Buffer.from("PK\x03\x04"));
}

/**
 * Visits the wanted entries. The sizes that they declare are checked before anything is unpacked,
 * and yauzl stops at an entry that outgrows its declared size.
 */
export async function readZip(
  zip: UploadedFile,
  { isWanted = () => true, mostBytes }: { isWanted?: (path: string) => boolean; mostBytes: number },
  visit: (entry: UploadedFile) => void,
): Promise<void> {
  const at = { file: zip.name };
  try {
    const archive = await yauzl.fromBufferPromise(zip.bytes);
    if (archive.entryCount > MOST_ZIP_ENTRIES) throw new Refusal(at, `It holds over ${MOST_ZIP_ENTRIES} files.`);
    const entries: yauzl.Entry[] = [];
    for await (const entry of archive.eachEntry()) if (isWanted(entry.fileName)) entries.push(entry);
    if (entries.reduce((bytes, entry) => bytes + entry.uncompressedSize, 0) > mostBytes) {
      throw new Refusal(at, `Unpacked, it is over the limit of ${megabytes(mostBytes)}. Split it up.`);
    }
    for (const entry of entries) {
      visit({ name: entry.fileName, bytes: await buffer(await archive.openReadStreamPromise(entry)) });
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(at, `It cannot be unpacked (${(error as Error).message}). Save or download it again.`);
  }
}
