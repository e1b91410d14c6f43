import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  failPlayingStream,
  listRequestedFiles,
  pressLockScreenControl,
  setStreamFault,
} from "../support/mediaControls";
import { mediaSystem } from "../support/nativeMedia/mediaSystem";
import { getVideoUrl } from "../support/playlistData";
import {
  createTestVideos,
  renderPlayingMusic,
  waitForPlayingFiles,
} from "../support/playlistScreens";
import { renderApp } from "../support/renderApp";
import { pressButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

beforeEach(() => createTestVideos(["Beach", "Boat"]));

async function openFirstVideo() {
  const app = await renderApp({ location: "/videos" });
  await pressButton("Play Beach");
  return app;
}

/** Plays music, then opens and closes a video. */
async function interruptMusicWithVideo() {
  const app = await renderPlayingMusic();
  await app.navigate("/videos");
  await pressButton("Play Beach");
  await pressButton("Close");
  await waitUntil(() => mediaSystem.videoPlayers.size === 0);
  return app;
}

test("plays a tapped video", async () => {
  await renderApp({ location: "/more" });

  await pressButton("Videos");
  await pressButton("Play Boat");

  await waitForPlayingFiles(["boat.mp4"]);
});

test("pauses the video when another screen covers it", async () => {
  const app = await openFirstVideo();
  await waitForPlayingFiles(["beach.mp4"]);

  await app.navigate("/weather");

  await waitForPlayingFiles([]);
});

test("pauses the music for a video", async () => {
  const app = await renderPlayingMusic();
  await app.navigate("/videos");

  await pressButton("Play Beach");

  await waitForPlayingFiles(["beach.mp4"]);
});

test("resumes the music from the lock screen after a video", async () => {
  const app = await interruptMusicWithVideo();
  await app.moveToBackground();

  pressLockScreenControl("play");

  await waitForPlayingFiles(["alpha.mp3"]);
});

test("restores the audio mode and the lock screen when the music resumes after a video", async () => {
  await interruptMusicWithVideo();

  await pressButton("Play");

  expect(mediaSystem.audioMode.interruptionMode).toBe("doNotMixPersistent");
  expect(mediaSystem.lockScreen.metadata.title).toBe("Alpha");
});

test("shows a stream error and plays the next video", async () => {
  await openFirstVideo();
  await waitForPlayingFiles(["beach.mp4"]);

  failPlayingStream();

  expect(await screen.findByText("Can't play this track")).toBeOnTheScreen();
  await waitForPlayingFiles(["boat.mp4"]);
});

test("plays the next video when one fails before its view has subscribed", async () => {
  setStreamFault(getVideoUrl("Beach"), "immediate-error");

  await openFirstVideo();

  await waitForPlayingFiles(["boat.mp4"]);
});

test("keeps a failed video mounted until native full screen ends", async () => {
  await openFirstVideo();
  await waitForPlayingFiles(["beach.mp4"]);
  await fireEvent(screen.getByLabelText("Beach"), "fullscreenEnter");

  await act(async () => {
    failPlayingStream();
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
  await fireEvent(screen.getByLabelText("Beach"), "fullscreenExit");

  await waitForPlayingFiles(["boat.mp4"]);
});

describe("when every video fails", () => {
  beforeEach(() => {
    setStreamFault(getVideoUrl("Beach"), "error");
    setStreamFault(getVideoUrl("Boat"), "error");
  });

  test("stops after one pass", async () => {
    await openFirstVideo();

    await screen.findByRole("button", { name: "Try again" });
    expect(listRequestedFiles()).toEqual(["beach.mp4", "boat.mp4"]);
  });

  test("plays the last video on a retry once its stream works", async () => {
    await openFirstVideo();
    await screen.findByRole("button", { name: "Try again" });
    setStreamFault(getVideoUrl("Boat"), null);

    await pressButton("Try again");

    await waitForPlayingFiles(["boat.mp4"]);
  });

  test("tries only the tapped video of the cached list while offline", async () => {
    const app = await renderApp({ location: "/videos" });
    await screen.findByText("Beach");
    await app.disconnect();
    await app.restart({ location: "/videos" });
    await screen.findByText("Playing needs a connection.");

    await pressButton("Play Beach");

    await screen.findByRole("button", { name: "Try again" });
    expect(listRequestedFiles()).toEqual(["beach.mp4"]);
  });
});

test("says so when a link names a deleted video", async () => {
  await renderApp({ location: "/videos/deleted-video" });

  expect(
    await screen.findByText("This video is no longer listed"),
  ).toBeOnTheScreen();
});
