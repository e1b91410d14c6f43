import {
  fireEvent,
  screen,
  userEvent,
  within,
} from "@testing-library/react-native";
import { renderApp } from "./renderApp";
import { waitUntil } from "./waitUntil";

/** Opens `conversationId` as `user`, and resolves once the server's history has loaded. */
export async function renderConversation(user, conversationId = "resort") {
  const app = await renderApp({
    user,
    location: `/conversations/${conversationId}`,
  });
  await waitUntil(
    () =>
      !screen.queryByLabelText("Loading messages") &&
      !screen.queryByText(/^Offline/),
  );
  return app;
}

export async function submitMessage(body) {
  await fireEvent.changeText(await screen.findByLabelText("Message"), body);
  await fireEvent.press(screen.getByRole("button", { name: "Send" }));
}

export async function selectSheetOption(name) {
  await userEvent.press(
    await waitUntil(() =>
      within(screen.getByTestId("bottom-sheet")).getByRole("button", { name }),
    ),
  );
}

export async function selectMessageAction(body, actionLabel) {
  await userEvent.longPress(await screen.findByText(body));
  await selectSheetOption(actionLabel);
}

/** Returns the bodies in the message list, oldest first. It reads the list's data, because Jest lays out only its first rows. */
export function getListedBodies() {
  const rows = screen.getByTestId("message-list").props.data;
  return rows.map((row) => row.message.body).reverse();
}
