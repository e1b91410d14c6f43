import { screen } from "@testing-library/react-native";
import {
  listPlayingFiles,
  lockPhone,
  pressLockScreenControl,
  startPhoneCall,
} from "../support/mediaControls";
import { mediaSystem } from "../support/nativeMedia/mediaSystem";
import { renderPlayingMusic } from "../support/playlistScreens";

async function playMusicOnLockedPhone() {
  const app = await renderPlayingMusic();
  await app.moveToBackground();
  lockPhone();
}

test("the music continues when the phone is locked", async () => {
  await playMusicOnLockedPhone();

  expect(listPlayingFiles()).toEqual(["alpha.mp3"]);
  expect(mediaSystem.audioMode).toEqual({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMixPersistent",
  });
});

test("the lock screen shows the track with next, previous and a seek bar", async () => {
  await playMusicOnLockedPhone();

  expect(mediaSystem.lockScreen).toMatchObject({
    metadata: { title: "Alpha", artist: "DJ Test" },
    options: {
      showNextTrack: true,
      showPreviousTrack: true,
      isLiveStream: false,
    },
  });
});

test("the app follows a pause on the lock screen", async () => {
  await playMusicOnLockedPhone();

  pressLockScreenControl("pause");

  expect(await screen.findByRole("button", { name: "Play" })).toBeOnTheScreen();
});

test("the app and the lock screen's title follow a skip on the lock screen", async () => {
  await playMusicOnLockedPhone();

  pressLockScreenControl("next");

  expect(
    await screen.findByRole("heading", { name: "Beta" }),
  ).toBeOnTheScreen();
  expect(mediaSystem.lockScreen.metadata.title).toBe("Beta");
});

test("the app shows the music as paused for the length of a phone call", async () => {
  await renderPlayingMusic();

  const endPhoneCall = startPhoneCall();
  expect(await screen.findByText("Paused")).toBeOnTheScreen();

  endPhoneCall();
  expect(await screen.findByText("Now playing")).toBeOnTheScreen();
});
