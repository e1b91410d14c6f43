import { fireEvent, screen, within } from "@testing-library/react-native";
import {
  advanceAudio,
  finishTrack,
  getAudioPosition,
  listPlayingFiles,
  setStreamFault,
} from "../support/mediaControls";
import { buildTrack, getAudioUrl } from "../support/playlistData";
import {
  createTestTracks,
  renderPlayingMusic,
  waitForPlayingFiles,
} from "../support/playlistScreens";
import { renderApp } from "../support/renderApp";
import { createTestContent } from "../support/testData";
import { pressButton } from "../support/userActions";

/** Emits one of the native slider's events. */
function fireSliderEvent(eventName, value) {
  return fireEvent(
    screen.getByLabelText("Track position"),
    `RNCSlider${eventName}`,
    { nativeEvent: { value } },
  );
}

describe("Music", () => {
  test("lists the tracks by position", async () => {
    await createTestContent("tracks", { id: "a", ...buildTrack("Alpha", 10) });
    await createTestContent("tracks", { id: "b", ...buildTrack("Beta", 2) });
    await renderApp({ location: "/more" });

    await pressButton("Music");

    const rows = await screen.findAllByRole("button", { name: /by DJ Test$/ });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      "Play Beta by DJ Test",
      "Play Alpha by DJ Test",
    ]);
  });

  test.each([
    { buttonNames: ["Play Gamma by DJ Test"], expectedFiles: ["gamma.mp3"] },
    { buttonNames: ["Next track"], expectedFiles: ["beta.mp3"] },
    {
      buttonNames: ["Play Gamma by DJ Test", "Previous track"],
      expectedFiles: ["beta.mp3"],
    },
    { buttonNames: ["Pause"], expectedFiles: [] },
  ])(
    "plays $expectedFiles after pressing $buttonNames",
    async ({ buttonNames, expectedFiles }) => {
      await renderPlayingMusic();

      for (const buttonName of buttonNames) await pressButton(buttonName);

      await waitForPlayingFiles(expectedFiles);
    },
  );

  test("shows the elapsed and the remaining time", async () => {
    await renderPlayingMusic();

    advanceAudio(65.4);

    expect(await screen.findByText("1:05")).toBeOnTheScreen();
    expect(screen.getByText("−1:55")).toBeOnTheScreen();
  });

  test("previews the position during a drag and seeks on release", async () => {
    await renderPlayingMusic();

    await fireSliderEvent("SlidingStart", 0);
    await fireSliderEvent("ValueChange", 100);
    expect(screen.getByText("1:40")).toBeOnTheScreen();
    expect(getAudioPosition()).toBe(0);

    await fireSliderEvent("SlidingComplete", 100);
    expect(getAudioPosition()).toBe(100);
  });

  test("seeks when a screen reader adjusts the seek bar", async () => {
    await renderPlayingMusic();

    await fireSliderEvent("ValueChange", 18);

    expect(getAudioPosition()).toBe(18);
  });

  test("marks the row of a track that is buffering", async () => {
    setStreamFault(getAudioUrl("Beta"), "stall");
    await renderPlayingMusic();

    await pressButton("Play Beta by DJ Test");

    const row = screen.getByRole("button", { name: "Pause Beta by DJ Test" });
    expect(within(row).getByText("Loading…")).toBeOnTheScreen();
  });

  test("shows a stream error and plays the next track", async () => {
    setStreamFault(getAudioUrl("Beta"), "error");
    await renderPlayingMusic();

    finishTrack();

    expect(await screen.findByText("Can't play this track")).toBeOnTheScreen();
    await waitForPlayingFiles(["gamma.mp3"]);
  });

  test("keeps playing when an editor adds a track", async () => {
    await renderPlayingMusic();
    advanceAudio(42);

    await createTestContent("tracks", buildTrack("Delta", 3));

    await screen.findByText("Delta");
    expect(getAudioPosition()).toBe(42);
  });

  test("opens from the cache offline and says that playing needs a connection", async () => {
    await createTestTracks(["Alpha", "Beta"]);
    const app = await renderApp({ location: "/music" });
    await screen.findByText("Beta");

    await app.disconnect();
    await app.restart({ location: "/music" });

    expect(
      await screen.findByText("Playing needs a connection."),
    ).toBeOnTheScreen();
    expect(screen.getByText("Beta")).toBeOnTheScreen();
  });

  test("has no controls when the playlist is empty", async () => {
    await renderApp({ location: "/music" });

    await screen.findByText("No tracks yet");
    expect(screen.queryByRole("button", { name: "Play" })).toBeNull();
  });
});

describe("the mini-player", () => {
  test.each(["/events", "/weather"])(
    "shows the track on %s",
    async (pathname) => {
      const app = await renderPlayingMusic();

      await app.navigate(pathname);

      expect(
        within(await screen.findByTestId("mini-player")).getByText("Alpha"),
      ).toBeOnTheScreen();
    },
  );

  test("opens Music, where it is not shown", async () => {
    const app = await renderPlayingMusic();
    await app.goBack();

    await pressButton("Open Music");

    await screen.findByRole("heading", { name: "Music" });
    expect(screen.queryByTestId("mini-player")).toBeNull();
  });

  test("stops the music when it is dismissed", async () => {
    const app = await renderPlayingMusic();
    await app.goBack();

    await pressButton("Stop the music");

    expect(listPlayingFiles()).toEqual([]);
    expect(screen.queryByTestId("mini-player")).toBeNull();
  });
});
