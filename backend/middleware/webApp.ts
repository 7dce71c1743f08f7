import { Router } from "express";
import expressStaticGzip from "express-static-gzip";
import helmet from "helmet";
import { Problem } from "@/problem";
import type { Settings } from "@/settings";

/** Expo puts a hash of the content into these files' names. */
const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** The exported web app, for mounting at /app. */
export function webApp({ webDir, gateway }: Settings): Router {
  const files = expressStaticGzip(webDir, {
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: {
      setHeaders: (res, file) =>
        res.setHeader("Cache-Control", HASHED_FILE.test(file) ? "public, max-age=31536000, immutable" : "no-cache"),
    },
  });
  const headers = helmet({
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        "default-src": ["'self'"],
        "connect-src": ["'self'", new URL(gateway.cardTokenUrl).origin],
        "img-src": ["'self'", "data:"],
        // react-native-web writes its styles into the page.
        "style-src": ["'self'", "'unsafe-inline'"],
        "base-uri": ["'self'"],
        "form-action": ["'self'"],
        "frame-ancestors": ["'none'"],
        "object-src": ["'none'"],
      },
    },
  });

  return Router()
    .use(headers, files)
    .get("/{*screen}", (req, res, next) => {
      // A screen's address opens the app. A missing script or font stays a 404.
      if (/^\/(_expo|assets)\//.test(req.path)) return next();
      res.sendFile("index.html", { root: webDir, headers: { "Cache-Control": "no-cache" } }, (error) => {
        if (error) next(new Problem("not_found", "The web app is not built. Run `npm run build`."));
      });
    });
}
