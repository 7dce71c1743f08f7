import { config } from "zod";

// Zod would try `eval` to speed itself up, which the web app's content security policy refuses and reports.
config({ jitless: true });
