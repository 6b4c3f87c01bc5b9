import helmet from "@fastify/helmet";

const SELF = "'self'";
const LOCAL = [SELF, "data:", "blob:"];

/** Security headers. Nothing here insists on TLS, which is the reverse proxy's job. */
export async function secureHeaders(app) {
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
