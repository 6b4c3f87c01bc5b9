import { boaterRoutes } from "./boaterRoutes.js";
import { watchDeadlines } from "./deadlines.js";
import { eraseWhatIsDue } from "./erasure.js";
import { figureRoutes } from "./figureRoutes.js";
import { operatorRoutes } from "./operatorRoutes.js";

export default async function assistanceRoutes(app) {
  boaterRoutes(app);
  operatorRoutes(app);
  figureRoutes(app);
  watchDeadlines(app);
  app.housekeeping.add("cases", (now) =>
    eraseWhatIsDue(app.db, now, app.config.positionRetentionDays),
  );
}
