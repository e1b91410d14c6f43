import { captureException, init } from "@sentry/react-native";
import { once } from "node:events";
import { createServer } from "node:http";
import { text as readText } from "node:stream/consumers";
import { startCrashReporting } from "../../lib/crashReporting/startCrashReporting";
import { reportError } from "../../lib/reportError";
import { setNetworkConnected } from "../support/mocks/@react-native-community/netinfo";
import { addTestCleanup } from "../support/testCleanup";

const sentrySdk = jest.requireActual("@sentry/react-native");

/** Starts the real SDK against a loopback server, and returns the array that receives its request bodies. */
async function startSentryWithServer() {
  const envelopes = [];
  const server = createServer(async (request, response) => {
    envelopes.push(await readText(request));
    response.end("{}");
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  addTestCleanup(() => server.close());
  addTestCleanup(sentrySdk.close);
  init.mockImplementation(sentrySdk.init);
  captureException.mockImplementation(sentrySdk.captureException);
  startCrashReporting({
    dsn: `http://key@127.0.0.1:${server.address().port}/1`,
    release: "glendi@1.0.0",
  });
  return envelopes;
}

async function reportAndFlush(error) {
  reportError(error);
  await sentrySdk.flush();
}

test.each([undefined, ""])(
  "does not start Sentry when the DSN is %p",
  (dsn) => {
    startCrashReporting({ dsn });

    expect(init).not.toHaveBeenCalled();
  },
);

test("sends a reported error with its release", async () => {
  const envelopes = await startSentryWithServer();

  await reportAndFlush(new RangeError("pageSize must be positive"));

  expect(JSON.parse(envelopes[0].split("\n")[2])).toMatchObject({
    release: "glendi@1.0.0",
    exception: {
      values: [{ type: "RangeError", value: "pageSize must be positive" }],
    },
  });
});

test.each([
  ["an address", new Error("No account for confidential@example.com")],
  [
    "a signed URL",
    new Error(
      "PUT https://media.example.com/a.jpg?X-Amz-Signature=confidential failed",
    ),
  ],
  [
    "quoted text in a cause",
    new Error("Send failed", {
      cause: new Error('Received "confidential text"'),
    }),
  ],
  ["a field of a thrown object", { body: "confidential text" }],
])("sends an event without %s", async (_description, error) => {
  const envelopes = await startSentryWithServer();

  await reportAndFlush(error);

  expect(envelopes).toEqual([expect.not.stringContaining("confidential")]);
});

test("drops an error that is reported offline, and does not send it later", async () => {
  const envelopes = await startSentryWithServer();

  setNetworkConnected(false);
  await reportAndFlush(new Error("Offline failure"));
  setNetworkConnected(true);
  await reportAndFlush(new Error("Online failure"));

  expect(envelopes).toEqual([expect.stringContaining("Online failure")]);
});

test("disables the native SDK, which would store and send unscrubbed events", async () => {
  await startSentryWithServer();

  expect(init).toHaveBeenCalledWith(
    expect.objectContaining({ enableNative: false }),
  );
});
