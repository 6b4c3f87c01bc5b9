import helmet from "@fastify/helmet";

const SELF = "'self'";
const LOCAL = [SELF, "data:", "blob:"];

/** Stops a browser from taking any answer, such as an uploaded photo, for a page. */
export function forbidSniffing(app) {
  app.addHook("onRequest", (_request, reply, done) => {
    reply.header("x-content-type-options", "nosniff");
    done();
  });
}

/**
 * Security headers for a plugin that serves pages; on the API they would only cost time and bytes.
 * Nothing here insists on TLS, which is the reverse proxy's job.
 */
export async function securePages(app) {
  await app.register(helmet, {
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // Ajv compiles schemas to functions, and react-native-web writes its styles inline.
        scriptSrc: [SELF, "'unsafe-eval'"],
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: LOCAL,
        fontSrc: LOCAL,
        mediaSrc: LOCAL,
        connectSrc: LOCAL,
        workerSrc: [SELF, "blob:"],
        // The web app opens the dialer, the SMS composer and mail through these.
        frameSrc: [SELF, "tel:", "sms:", "mailto:"],
        objectSrc: ["'none'"],
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: [SELF],
      },
    },
  });
}
