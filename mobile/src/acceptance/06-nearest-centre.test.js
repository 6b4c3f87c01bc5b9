import { gpsFix, launch, screen } from "#testing/phone";

test("Acceptance 6: off the Breton coast the closest centre is first, with its distance", async () => {
  await launch({ path: "distress" });
  await gpsFix({ lat: 48.3, lon: -5 });

  const [first, second] = screen.getAllByTestId("distress-centre");
  expect(first).toHaveTextContent(/^CROSS Corsen11\.4 NMIn charge here/);
  expect(second).toHaveTextContent(/^CROSS Étel/);
});
