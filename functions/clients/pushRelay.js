// A client of Gorush's `POST /api/push`.
import * as logger from "firebase-functions/logger";
import { getSetting } from "../common/settings.js";
import { splitIntoChunks } from "../domain/chunks.js";
import { APP_BUNDLE_ID } from "../domain/deployment.js";

const MAX_NOTIFICATIONS_PER_REQUEST = 100;
const REQUEST_TIMEOUT_MS = 15_000;
const PLATFORM_CODE = { ios: 1, android: 2 };

/** The errors with which APNs and FCM report that a token will never be valid again. */
const UNREGISTERED_TOKEN_PATTERN =
  /unregistered|not.?registered|requested entity was not found/i;

function buildIosFields(alert) {
  // `topic` is the bundle id for APNs. Gorush would broadcast an Android message to an FCM topic of that name.
  const fields = { platform: PLATFORM_CODE.ios, topic: APP_BUNDLE_ID };
  return alert
    ? {
        ...fields,
        push_type: "alert",
        priority: "high",
        collapse_id: alert.collapseId,
      }
    : {
        ...fields,
        push_type: "background",
        priority: "normal",
        content_available: true,
      };
}

function buildAndroidFields(alert) {
  // Android defers a normal-priority message while the phone is idle, possibly until after the reminder.
  const fields = { platform: PLATFORM_CODE.android, priority: "high" };
  return alert
    ? {
        ...fields,
        android: {
          notification: { channel_id: alert.channelId, tag: alert.collapseId },
        },
      }
    : fields;
}

function buildNotification({ recipient, alert, data }, index) {
  return {
    // The relay masks tokens in its logs, so a failure is matched to its push by `notif_id`.
    notif_id: String(index),
    tokens: [recipient.pushToken],
    // expo-notifications exposes `body` as the notification's data on both platforms.
    data: { body: data },
    ...(alert && { title: alert.title, message: alert.body, sound: "default" }),
    ...(recipient.pushPlatform === "ios"
      ? buildIosFields(alert)
      : buildAndroidFields(alert)),
  };
}

async function postNotifications(notifications) {
  const relayUrl = getSetting("PUSH_RELAY_URL").replace(/\/$/, "");
  const response = await fetch(`${relayUrl}/api/push`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${getSetting("PUSH_RELAY_TOKEN")}`,
      "Content-Type": "application/json",
    },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(
      `The push relay responded with HTTP status ${response.status}`,
    );
  }
  const { logs } = await response.json();
  return logs ?? [];
}

/**
 * Sends `pushes` (`{ recipient, data, alert }`; data-only without `alert`), and returns the tokens that
 * are no longer registered. Rejects if the relay does not accept a request.
 */
export async function sendPushes(pushes) {
  const notifications = pushes.map(buildNotification);
  const requests = splitIntoChunks(
    notifications,
    MAX_NOTIFICATIONS_PER_REQUEST,
  ).map(postNotifications);
  const logs = (await Promise.all(requests)).flat();

  const unregisteredTokens = new Set();
  for (const failure of logs.filter((log) => log.type === "failed-push")) {
    if (UNREGISTERED_TOKEN_PATTERN.test(failure.error)) {
      unregisteredTokens.add(
        pushes[Number(failure.notif_id)].recipient.pushToken,
      );
    } else {
      logger.warn(
        `A push for platform ${failure.platform} failed: ${failure.error}`,
      );
    }
  }
  return [...unregisteredTokens];
}
