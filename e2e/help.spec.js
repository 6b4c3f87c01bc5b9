import {
  expect,
  expectAccessible,
  SMALL_PHONE,
  test,
} from "./support/fixtures.js";

test.use({ viewport: SMALL_PHONE });

test("the call card shows the position without scrolling, and is accessible at night", async ({
  page,
  phone,
}) => {
  await phone.open("help", { settings: { night: true } });
  await expect(page.getByTestId("help-call-desk")).toBeInViewport({ ratio: 1 });
  await page.getByTestId("help-call-desk").click();

  await expect(page.getByTestId("desk-lat")).toHaveText("48° 21.500' N");
  await expect(page.getByTestId("request-status")).toContainText("Received");
  for (const id of ["desk-reference", "desk-lat", "desk-lon"])
    await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await page.getByTestId("desk-write-towing").click();
  await expect(page.getByTestId("request-reason-towing")).toBeChecked();
  await expectAccessible(page);
});

test("a request outlives the page, goes from the next one, and can be cancelled", async ({
  page,
  phone,
  standIn,
}) => {
  const operator = await standIn.signInOperator();
  const queue = async () =>
    (await standIn.call("GET", "/operator/assistance", { as: operator })).body
      .items;
  standIn.fault({
    method: "POST",
    path: "/assistance",
    times: Infinity,
    status: 500,
  });
  await phone.open("help/request", { location: false });

  await page.getByTestId("request-reason-medical").click();
  await page.getByTestId("request-send").click();
  await expect(page.getByTestId("request-pob")).toBeFocused();
  await expect(page.getByText("Give a number from 1 to 50")).toBeInViewport();
  await expectAccessible(page);
  await page.getByTestId("request-pob-more").click();
  await page.getByTestId("request-send").click();
  await page.getByTestId("request-sms-now").click();
  await expect(page.getByTestId("request-sms-question")).toBeVisible();
  await expectAccessible(page);

  await page.goto("about:blank");
  expect(await queue()).toEqual([]);
  standIn.clearFaults();
  await page.goto(`${standIn.url}/app/help/log`);
  await expect(page.getByTestId("log-request")).toContainText("Received");
  await expectAccessible(page);

  await page.getByTestId("request-banner").click();
  await page.getByTestId("request-cancel").click();
  await page.getByTestId("request-cancel-confirm").click();
  await expect(page.getByTestId("request-status")).toHaveText("Cancelled");
  await expect(page.getByTestId("request-status")).toBeInViewport();
  expect(await queue()).toMatchObject([
    { reason: "medical", lat: null, cancelledAt: expect.any(String) },
  ]);
});

test("with large text and no location, help comes first and a missing reason is in sight", async ({
  page,
  phone,
}) => {
  await phone.open("help", {
    location: false,
    textScale: 2,
    settings: { language: "fr" },
  });
  await expect(page.getByTestId("position-unavailable")).toBeVisible();
  await expect(page.getByTestId("help-distress")).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId("help-call-desk")).toBeInViewport({
    ratio: 0.5,
  });

  await page.getByTestId("help-request").click();
  await page.getByTestId("request-send").click();
  await expect(page.getByText("Choisissez un motif.")).toBeInViewport({
    ratio: 1,
  });
});

test("a half-written request is there after a restart", async ({
  page,
  phone,
}) => {
  await phone.open("help/request");
  await page.getByTestId("request-reason-towing").click();
  await page.getByTestId("request-note").fill("Engine dead");
  await page.reload();
  await expect(page.getByTestId("request-note")).toHaveValue("Engine dead");
  await expect(page.getByTestId("request-reason-towing")).toBeChecked();
});
