import { screen } from "@testing-library/react-native";
import { createAudioPlayer } from "expo-audio";
import { loadMediaUrl } from "../../lib/playback/mediaLoading";
import { readCollection } from "../support/database";
import {
  renderEditorApp,
  waitForStoredContent,
} from "../support/editorScreens";
import { FakeSharedObject } from "../support/nativeMedia/FakeSharedObject";
import { createTestContent } from "../support/testData";
import { enterFieldTexts, pressButtons } from "../support/userActions";

const UNPLAYABLE_MESSAGE =
  "This address doesn't play. Link to the file itself, not to a web page.";

// iOS reports an item that is still loading as live, because its duration is indefinite.
const LOADING_STATUS = {
  isLoaded: false,
  isLive: true,
  duration: 0,
  error: null,
};

/** Makes the next player report that it is loading, and then report `status`. */
function stubMediaLoad(status) {
  const player = new FakeSharedObject();
  createAudioPlayer.mockImplementationOnce(() => {
    player.emitEvent("playbackStatusUpdate", LOADING_STATUS);
    player.emitEvent("playbackStatusUpdate", { ...LOADING_STATUS, ...status });
    return player;
  });
  return player;
}

async function submitTrack() {
  await renderEditorApp("/editor/tracks");
  await pressButtons("New track");
  await enterFieldTexts({
    Title: "Meltemi",
    Artist: "Nefeli",
    "Audio address": "https://example.com/meltemi",
  });
  await pressButtons("Save");
}

async function submitVideo() {
  await renderEditorApp("/editor/videos");
  await pressButtons("New video");
  await enterFieldTexts({
    Title: "Opening night",
    "Video address": "https://example.com/opening",
    Thumbnail: "https://example.com/opening.jpg",
  });
  await pressButtons("Save");
}

describe("the track form", () => {
  test("stores the duration that the player reports, and releases the player", async () => {
    const player = stubMediaLoad({
      isLoaded: true,
      isLive: false,
      duration: 201.6,
    });

    await submitTrack();

    await waitForStoredContent("tracks", [
      { title: "Meltemi", durationSec: 202, artworkUrl: null, position: 0 },
    ]);
    expect(player.isReleased).toBe(true);
  });

  test("refuses an address that the player cannot load", async () => {
    stubMediaLoad({ error: "Source error" });

    await submitTrack();

    expect(await screen.findByText(UNPLAYABLE_MESSAGE)).toBeOnTheScreen();
    expect(await readCollection("tracks")).toEqual([]);
  });
});

describe("loadMediaUrl", () => {
  test("identifies a live stream", async () => {
    stubMediaLoad({ isLoaded: true, isLive: true });

    expect(await loadMediaUrl("https://example.com/radio")).toEqual({
      outcome: "liveStream",
    });
  });

  test("releases a player that is still loading after timeoutMs", async () => {
    const player = stubMediaLoad({});

    expect(
      await loadMediaUrl("https://example.com/slow.mp3", { timeoutMs: 10 }),
    ).toEqual({ outcome: "timeout" });
    expect(player.isReleased).toBe(true);
  });
});

describe("the video form", () => {
  test("saves a video that loads", async () => {
    stubMediaLoad({ isLoaded: true, isLive: false, duration: 30 });

    await submitVideo();

    expect(
      await screen.findByRole("button", { name: "Opening night" }),
    ).toBeOnTheScreen();
  });

  test("refuses an address that the player cannot load", async () => {
    stubMediaLoad({ error: "Source error" });

    await submitVideo();

    expect(await screen.findByText(UNPLAYABLE_MESSAGE)).toBeOnTheScreen();
    expect(await readCollection("videos")).toEqual([]);
  });
});

test("the track list saves a changed order", async () => {
  for (const [position, title] of ["Dawn", "Noon", "Dusk"].entries()) {
    await createTestContent("tracks", {
      title,
      position,
      artist: "Nefeli",
      audioUrl: "https://example.com/a.mp3",
      artworkUrl: null,
      durationSec: 60,
    });
  }
  await renderEditorApp("/editor/tracks");
  await screen.findByText("3 tracks");

  await pressButtons(
    "Change order",
    "Move Dusk to the top",
    "Move Dawn down",
    "Save order",
  );

  await waitForStoredContent(
    "tracks",
    [{ title: "Dusk" }, { title: "Noon" }, { title: "Dawn" }],
    "position",
  );
});
