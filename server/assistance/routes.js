import { boaterRoutes } from "./boaterRoutes.js";
import { operatorRoutes } from "./operatorRoutes.js";
import { eraseOldPositions } from "./retention.js";

export default async function assistanceRoutes(app) {
  boaterRoutes(app);
  operatorRoutes(app);
  app.housekeeping.add("positions", (now) =>
    eraseOldPositions(app.db, now, app.config.positionRetentionDays),
  );
}
