import {
  fireEvent,
  screen,
  userEvent,
  within,
} from "@testing-library/react-native";

/** Waits for the button whose accessible name matches `name`, and presses it. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

/** Presses each of `names` in turn, waiting for it to appear. */
export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

export async function pressDialogButton(name) {
  await fireEvent.press(
    within(await screen.findByTestId("confirm-dialog")).getByRole("button", {
      name,
    }),
  );
}

/** Presses a chip of a ChoiceField. `role` is "radio" or "checkbox". */
export async function selectChoice(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function enterFieldTexts(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}
