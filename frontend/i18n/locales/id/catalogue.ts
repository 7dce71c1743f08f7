import type { catalogue as en } from "../en/catalogue";

export const catalogue: typeof en = {};
