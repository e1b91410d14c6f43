import { startFakePushRelay } from "../../dev/backend/fakePushRelay";
import { sendPushes } from "../../functions/clients/pushRelay";

const ALERT = {
  title: "Maria",
  body: "Sent you a message",
  channelId: "messages",
  collapseId: "maria",
};
const DATA = { type: "direct-message" };

let relay;
let notifications;

beforeEach(async () => {
  notifications = [];
  relay = await startFakePushRelay({
    host: "127.0.0.1",
    port: 0,
    token: "secret",
    onNotification: (notification) => notifications.push(notification),
  });
  Object.assign(process.env, {
    PUSH_RELAY_URL: `${relay.url}/`,
    PUSH_RELAY_TOKEN: "secret",
  });
});

afterEach(() => relay.close());

function buildPush({ pushToken = "token", pushPlatform = "ios", alert }) {
  return { recipient: { pushToken, pushPlatform }, alert, data: DATA };
}

test("sends an iOS alert to the bundle id's topic", async () => {
  await sendPushes([buildPush({ alert: ALERT })]);

  expect(notifications).toEqual([
    {
      notif_id: "0",
      tokens: ["token"],
      platform: 1,
      topic: "app.glendi.guide",
      push_type: "alert",
      priority: "high",
      collapse_id: "maria",
      title: "Maria",
      message: "Sent you a message",
      sound: "default",
      data: { body: DATA },
    },
  ]);
});

test("sends an Android alert to its channel, without a topic", async () => {
  await sendPushes([buildPush({ pushPlatform: "android", alert: ALERT })]);

  expect(notifications).toMatchObject([
    {
      platform: 2,
      android: { notification: { channel_id: "messages", tag: "maria" } },
    },
  ]);
  expect(notifications[0]).not.toHaveProperty("topic");
});

test.each([
  [
    "ios",
    {
      platform: 1,
      topic: "app.glendi.guide",
      push_type: "background",
      priority: "normal",
      content_available: true,
    },
  ],
  ["android", { platform: 2, priority: "high" }],
])(
  "sends a data-only push for %s without text or sound",
  async (pushPlatform, expectedFields) => {
    await sendPushes([buildPush({ pushPlatform })]);

    expect(notifications).toEqual([
      {
        notif_id: "0",
        tokens: ["token"],
        data: { body: DATA },
        ...expectedFields,
      },
    ]);
  },
);

test("sends 250 pushes and identifies the unregistered token among them", async () => {
  const pushes = Array.from({ length: 250 }, (value, index) =>
    buildPush({ pushToken: `token-${index}` }),
  );
  pushes[180] = buildPush({ pushToken: "unregistered-180" });

  expect(await sendPushes(pushes)).toEqual(["unregistered-180"]);
  expect(notifications).toHaveLength(249);
});
