import { startExpoServer } from "../../dev/commands/expoServer";
import {
  BUNDLE_TIMEOUT_MS,
  createPreviewPage,
  launchBrowser,
} from "../../dev/commands/previewBrowser";
import { addCalendarDays } from "../../functions/domain/calendarDate";
import { DAY_MS } from "../../functions/domain/durations";
import { getNightDate } from "../../functions/domain/resortTime";
import { BACKEND_PORTS } from "../support/backendPorts";
import { readCollection, waitForDocument } from "../support/database";
import { waitForSignInCode } from "../support/mailInbox";
import { addTestCleanup } from "../support/testCleanup";
import { createTestEmail, createTestEvent } from "../support/testData";

async function startPreviewPage() {
  const port = BACKEND_PORTS.preview;
  const browser = await launchBrowser();
  addTestCleanup(() => browser.close());
  const expoServer = await startExpoServer({
    projectDirectory: "dev/preview",
    port,
    isProductionMode: true,
  });
  addTestCleanup(expoServer.close);
  return createPreviewPage(browser, { port });
}

function clickButton(page, name) {
  return page.getByRole("button", { name }).first().click();
}

function fillField(page, name, text) {
  return page.getByRole("textbox", { name }).fill(text);
}

async function selectDate(page, label, date) {
  await clickButton(page, label);
  await page.getByLabel("Selected date").fill(date);
  await clickButton(page, "Done");
}

async function completeOnboarding(page, { displayName, stayStart, stayEnd }) {
  await clickButton(page, "Get started");
  await fillField(page, "Display name", displayName);
  await selectDate(page, "Arrive", stayStart);
  await selectDate(page, "Leave", stayEnd);
  await clickButton(page, "Show me what's on");
}

async function createAccount(page, email) {
  await fillField(page, "Email address", email);
  await clickButton(page, "Email me a code");
  await fillField(page, "Sign-in code", await waitForSignInCode(email));
  await page.getByRole("checkbox", { name: "I am 18 or over" }).click();
  await page
    .getByRole("checkbox", { name: "I accept the community rules" })
    .click();
  await clickButton(page, "Create account");
}

test(
  "a new user sets a stay, signs in with a mailed code and attends an event",
  async () => {
    const stayStart = addCalendarDays(getNightDate(Date.now()), 2);
    const profile = {
      displayName: "Ana",
      stayStart,
      stayEnd: addCalendarDays(stayStart, 7),
    };
    const event = await createTestEvent({
      title: "Foam Party",
      startsAt: Date.now() + 4 * DAY_MS,
    });
    const page = await startPreviewPage();
    await page.goto("/");

    await completeOnboarding(page, profile);
    await clickButton(page, "Foam Party");
    await clickButton(page, "I'm going");
    await createAccount(page, createTestEmail());

    await page.getByRole("button", { name: "You're going" }).waitFor();
    await waitForDocument(`events/${event.id}`, { attendeeCount: 1 });
    expect(await readCollection("users")).toMatchObject([profile]);
    expect(await page.pageErrors()).toEqual([]);
  },
  BUNDLE_TIMEOUT_MS,
);
