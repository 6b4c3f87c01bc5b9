import outliveErrors from "./outliveErrors";

test("an error that would end the app is reported as one that does not", () => {
  const original = ErrorUtils.getGlobalHandler();
  const report = jest.fn();
  ErrorUtils.setGlobalHandler(report);
  const error = new Error("A module failed to load");

  outliveErrors();
  ErrorUtils.reportFatalError(error);
  ErrorUtils.setGlobalHandler(original);
  expect(report.mock.calls).toEqual([[error, false]]);
});
