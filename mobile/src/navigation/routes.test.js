import { SCREENS } from "../../../e2e/support/screens";
import ROUTES from "./routes";

test("the browser's accessibility walk and the bench visit every screen", () => {
  expect(["Map", ...Object.keys(SCREENS)].sort()).toEqual(
    ROUTES.map(({ name }) => name).sort(),
  );
});
