import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import manifest from "../../package.json" with { type: "json" };
import { securePages } from "./headers.js";
import { failure } from "./replies.js";

const SECURITY = {
  installation: [{ installation: [] }],
  user: [{ session: [] }],
  operator: [{ session: [] }],
};

/** The OpenAPI reference at /docs, made from the routes' own schemas. */
export async function publishReference(app) {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: {
        title: "Marine Assistance",
        description: manifest.description,
        version: manifest.version,
      },
      components: {
        securitySchemes: {
          session: {
            type: "http",
            scheme: "bearer",
            description: "From POST /auth/verify",
          },
          installation: {
            type: "apiKey",
            in: "header",
            name: "X-Installation",
            description:
              "A random secret that the phone makes once: 32 to 128 letters, digits, - or _",
          },
        },
      },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: {
        security: SECURITY[route.config?.access],
        ...schema,
        response: { ...schema?.response, default: failure },
      },
    }),
  });
  await app.register(async (docs) => {
    docs.addHook("onRoute", (route) => {
      route.config = { ...route.config, access: "public", budget: "bulk" };
    });
    await securePages(docs);
    await docs.register(swaggerUi, { routePrefix: "/docs" });
  });
}
