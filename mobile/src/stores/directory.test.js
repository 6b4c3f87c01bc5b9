import { act } from "@testing-library/react-native";
import { sendSMSAsync } from "expo-sms";

import { writeRequest } from "#testing/help";
import { kill, launch, server, setOnline, wait } from "#testing/phone";

import { getSmsNumber, refreshDirectory, useDirectory } from "./directory";

async function launchWith(smsNumber) {
  server.start();
  server.on("GET /contacts", (_request, real) => {
    const answer = real();
    return { ...answer, data: { ...answer.data, smsNumber } };
  });
  await launch();
  await wait(5000);
}

test("the ASSIST text goes to the server's latest number, also after a restart offline", async () => {
  await launchWith("+33199001300");
  await kill();
  await setOnline(false);
  await launch({ path: "help/request" });
  await writeRequest();
  await wait(15_000);
  expect(sendSMSAsync.mock.calls[0][0]).toEqual(["+33199001300"]);
});

test.each([undefined, "text us"])(
  "a server that gives %s leaves the build's number",
  async (smsNumber) => {
    await launchWith(smsNumber);
    expect(useDirectory.getState().copy).not.toBeNull();
    expect(getSmsNumber()).toBe("+33199001200");
  },
);

test("a copy stored without the number uses the build's, until it is fetched again", async () => {
  await launchWith("+33199001300");
  const { smsNumber: _, ...copy } = useDirectory.getState().copy;
  await act(async () => useDirectory.setState({ copy }));
  expect(getSmsNumber()).toBe("+33199001200");
  await act(async () => void refreshDirectory());
  await wait();
  expect(getSmsNumber()).toBe("+33199001300");
});
