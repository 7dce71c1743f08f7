import type { Job } from "./runner";

export const bookingJobs: Job[] = [];
