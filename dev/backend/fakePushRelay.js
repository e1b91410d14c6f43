import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

const MAX_NOTIFICATIONS_PER_REQUEST = 100;

/** The relay reports a token with this prefix as APNs reports one of an uninstalled app. */
const UNREGISTERED_TOKEN_PREFIX = "unregistered-";

function hasUnregisteredToken(notification) {
  return notification.tokens[0].startsWith(UNREGISTERED_TOKEN_PREFIX);
}

function buildFailureLog(notification) {
  return {
    notif_id: notification.notif_id,
    type: "failed-push",
    token: "**********",
    error: "Unregistered",
  };
}

/**
 * Starts a server that implements Gorush's `POST /api/push` in sync mode, and records notifications
 * instead of delivering them. `GET /notifications` lists them and `DELETE /notifications` clears them.
 */
export async function startFakePushRelay({
  host,
  port,
  token,
  onNotification,
}) {
  let recordedNotifications = [];

  async function acceptNotifications(request) {
    if (token && request.headers.authorization !== `Bearer ${token}`) {
      return { status: 401, body: { message: "Invalid bearer token" } };
    }
    const { notifications } = await json(request);
    if (
      notifications.length === 0 ||
      notifications.length > MAX_NOTIFICATIONS_PER_REQUEST
    ) {
      throw new RangeError(
        `notifications has ${notifications.length} items, expected 1 to ${MAX_NOTIFICATIONS_PER_REQUEST}`,
      );
    }
    const logs = [];
    for (const notification of notifications) {
      if (hasUnregisteredToken(notification)) {
        logs.push(buildFailureLog(notification));
      } else {
        recordedNotifications.push(notification);
        onNotification?.(notification);
      }
    }
    return {
      status: 200,
      body: { success: "ok", counts: notifications.length, logs },
    };
  }

  async function routeRequest(request) {
    switch (`${request.method} ${request.url}`) {
      case "POST /api/push":
        return acceptNotifications(request);
      case "GET /notifications":
        return { status: 200, body: recordedNotifications };
      case "DELETE /notifications":
        recordedNotifications = [];
        return { status: 200, body: recordedNotifications };
      default:
        return {
          status: 404,
          body: { message: `No route for ${request.url}` },
        };
    }
  }

  const server = createServer(async (request, response) => {
    const { status, body } = await routeRequest(request).catch((error) => ({
      status: 400,
      body: { message: error.message },
    }));
    response.writeHead(status, { "Content-Type": "application/json" });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(port, host), "listening");

  return {
    url: `http://${host}:${server.address().port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
