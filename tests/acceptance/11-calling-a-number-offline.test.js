import { screen, userEvent } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { renderApp } from "../support/renderApp";
import { createTestContent } from "../support/testData";
import { waitUntil } from "../support/waitUntil";

test("offline, the cached list opens and Police is dialled after a confirmation", async () => {
  await createTestContent("usefulNumbers", {
    label: "Taxi rank",
    group: "transport",
    phone: "+30 26620 00000",
    note: null,
  });
  const app = await renderApp({ location: "/useful-numbers" });
  await screen.findByText("Taxi rank");
  await app.disconnect();
  await app.restart({ location: "/useful-numbers" });
  expect(await screen.findByText("Taxi rank")).toBeOnTheScreen();

  await userEvent.press(
    screen.getByRole("button", { name: "Call Police, 100" }),
  );
  expect(await screen.findByText("Call Police?")).toBeOnTheScreen();
  expect(openURL).not.toHaveBeenCalled();
  await userEvent.press(screen.getByRole("button", { name: "Call" }));

  await waitUntil(() => expect(openURL).toHaveBeenCalledWith("tel:100"));
});
