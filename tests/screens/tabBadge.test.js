import { screen } from "@testing-library/react-native";
import { createTestUserPair, sendDirectMessage } from "../support/chatData";
import { updateDocument } from "../support/database";
import { renderApp } from "../support/renderApp";

test.each([
  { unreadCount: 99, expectedText: "99" },
  { unreadCount: 100, expectedText: "99+" },
])(
  "shows $unreadCount unread messages as $expectedText on the Chat tab",
  async ({ unreadCount, expectedText }) => {
    const { ana, ben, conversationId } = await createTestUserPair();
    await sendDirectMessage(ben, ana);
    await updateDocument(`conversations/${conversationId}`, {
      unreadCountByUserId: { [ana.id]: unreadCount, [ben.id]: 0 },
    });

    await renderApp({ user: ana, location: "/more" });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
