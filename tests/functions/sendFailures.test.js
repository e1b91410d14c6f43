import { callFunction } from "../../lib/api/callFunction";
import { getFieldsAfterFailure } from "../../lib/offline/sendFailures";
import { createTestClient } from "../support/testClient";

test("a call that is cut before Firestore notices does not count as an internal error", async () => {
  const { firebase, connection } = await createTestClient();
  connection.disconnect();
  const error = await callFunction(firebase, "setAttendance", {}).catch(
    (callError) => callError,
  );

  const fields = getFieldsAfterFailure({ internalErrorCount: 4 }, error, {
    isConnected: true,
  });

  expect(fields).toEqual({ status: "queued", reason: null });
});
