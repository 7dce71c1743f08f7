import { getHold, releaseHold } from "@ttb/core/api/booking";
import type { Hold } from "@ttb/core/schemas/booking";
import { useDraft } from "@/stores/draft";
import { recordBookings } from "@/stores/recordBookings";
import { call } from "./client";

/** Reads a hold, and brings the draft's clock and the cached tickets up to date with it. */
export async function refreshHold(id: string, signal?: AbortSignal): Promise<Hold> {
  const hold = await call(getHold, { params: { id } }, { holdToken: useDraft.getState().hold?.token, signal });
  useDraft.getState().setClock(hold);
  recordBookings(hold.bookings);
  return hold;
}

const releases = new Set<Promise<unknown>>();

/**
 * Gives back the draft's seats, and resolves once every release under way has ended. A failure is no loss: the hold
 * lapses by itself, and the server refuses to release one whose payment is pending.
 */
export async function releaseDraftHold(): Promise<void> {
  const { hold } = useDraft.getState();
  if (hold) {
    const release = call(releaseHold, { params: { id: hold.id } }, { holdToken: hold.token })
      .catch(() => undefined)
      .finally(() => releases.delete(release));
    releases.add(release);
  }
  await Promise.all(releases);
}
