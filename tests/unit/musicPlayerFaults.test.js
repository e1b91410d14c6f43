import * as fc from "fast-check";
import {
  failPlayingStream,
  finishTrack,
  listPlayingFiles,
  listRequestedFiles,
  pressLockScreenControl,
  setStreamFault,
  stallTrack,
} from "../support/mediaControls";
import {
  mediaSystem,
  resetMediaSystem,
} from "../support/nativeMedia/mediaSystem";
import { getAudioUrl } from "../support/playlistData";
import {
  buildTracks,
  describeEachPlatform,
  flushNativeEvents,
  flushProbes,
  startMusicPlayer,
} from "../support/testMusicPlayer";

const TITLES = ["Alpha", "Beta", "Gamma"];

const ACTIONS = {
  toggleAlpha: (player) => player.toggleTrack("Alpha"),
  toggleBeta: (player) => player.toggleTrack("Beta"),
  skipToNext: (player) => player.skipToNextTrack(),
  skipToPrevious: (player) => player.skipToPreviousTrack(),
  stopPlayback: (player) => player.stopPlayback(),
  reversePlaylist: (player) =>
    player.setTracks(buildTracks(["Gamma", "Beta", "Alpha"])),
  shortenPlaylist: (player) => player.setTracks(buildTracks(["Alpha"])),
  pressRemotePause: () =>
    mediaSystem.lockScreen && pressLockScreenControl("pause"),
  pressRemotePlay: () =>
    mediaSystem.lockScreen && pressLockScreenControl("play"),
  pressRemoteNext: () =>
    mediaSystem.lockScreen && pressLockScreenControl("next"),
  pressRemotePrevious: () =>
    mediaSystem.lockScreen && pressLockScreenControl("previous"),
  finishTrack: () => listPlayingFiles().length > 0 && finishTrack(),
};

describeEachPlatform(() => {
  test("reports a failed track once and plays the next", async () => {
    setStreamFault(getAudioUrl("Beta"), "error");
    const player = startMusicPlayer("Alpha");

    finishTrack();
    await flushProbes();

    expect(player.failedTitles).toEqual(["Beta"]);
    expect(listPlayingFiles()).toEqual(["gamma.mp3"]);
  });

  test("reports a failed last track before the buffering timeout", async () => {
    setStreamFault(getAudioUrl("Gamma"), "error");

    const player = startMusicPlayer("Gamma");
    await flushProbes();

    expect(player.failedTitles).toEqual(["Gamma"]);
    expect(player.getState().track).toBeNull();
  });

  test.each([
    { title: "Alpha", expectedFiles: ["beta.mp3"] },
    { title: "Gamma", expectedFiles: [] },
  ])(
    "reports $title when it fails after loading",
    async ({ title, expectedFiles }) => {
      const player = startMusicPlayer(title);
      await flushProbes();

      setStreamFault(getAudioUrl(title), "error");
      failPlayingStream();
      await flushProbes();

      expect(player.failedTitles).toEqual([title]);
      expect(listPlayingFiles()).toEqual(expectedFiles);
    },
  );

  test("does not probe a track that played to its end", async () => {
    startMusicPlayer("Alpha");

    finishTrack();
    await flushProbes();

    expect(mediaSystem.probedUrls).toEqual([]);
  });

  test("keeps the lock screen and its service while recovering from a failure", () => {
    setStreamFault(getAudioUrl("Alpha"), "error");

    startMusicPlayer("Alpha");

    expect(mediaSystem.lockScreen.metadata.title).toBe("Beta");
    expect(mediaSystem.serviceStopCount).toBe(0);
  });

  test("stops after one pass when every track fails", async () => {
    TITLES.forEach((title) => setStreamFault(getAudioUrl(title), "error"));

    const player = startMusicPlayer("Alpha");
    await jest.advanceTimersByTimeAsync(600_000);

    expect(listRequestedFiles()).toEqual([
      "alpha.mp3",
      "beta.mp3",
      "gamma.mp3",
    ]);
    expect(player.failedTitles).toEqual(["Alpha", "Beta", "Gamma"]);
    expect(player.getState()).toMatchObject({ track: null, isPlaying: false });
  });

  test("plays a track that failed earlier once its stream works", () => {
    setStreamFault(getAudioUrl("Alpha"), "error");
    const player = startMusicPlayer("Alpha");
    setStreamFault(getAudioUrl("Alpha"), null);

    player.toggleTrack("Alpha");
    flushNativeEvents();

    expect(listPlayingFiles()).toEqual(["alpha.mp3"]);
  });

  test("does not report a track that the user skips while it loads", () => {
    setStreamFault(getAudioUrl("Alpha"), "stall");
    const player = startMusicPlayer("Alpha");

    player.skipToNextTrack();
    jest.advanceTimersByTime(60_000);

    expect(player.failedTitles).toEqual([]);
  });

  test("does not report a track that is skipped on the lock screen while it loads", async () => {
    setStreamFault(getAudioUrl("Alpha"), "stall");
    const player = startMusicPlayer("Alpha");

    pressLockScreenControl("next");
    await jest.advanceTimersByTimeAsync(60_000);

    expect(player.failedTitles).toEqual([]);
    expect(listPlayingFiles()).toEqual(["beta.mp3"]);
  });

  test("stays paused when the buffering timeout expires while the app is suspended", () => {
    setStreamFault(getAudioUrl("Alpha"), "stall");
    const player = startMusicPlayer("Alpha");
    pressLockScreenControl("pause");

    jest.setSystemTime(Date.now() + 600_000);
    jest.advanceTimersByTime(20_100);

    expect(listPlayingFiles()).toEqual([]);
    expect(player.getState()).toMatchObject({
      track: { title: "Alpha" },
      isPlaying: false,
    });
  });

  test("moves on from a track that buffers for 20 seconds", () => {
    const player = startMusicPlayer("Alpha");

    stallTrack();
    jest.advanceTimersByTime(20_100);

    expect(player.failedTitles).toEqual(["Alpha"]);
    expect(listPlayingFiles()).toEqual(["beta.mp3"]);
  });

  test("continues a track that buffers for 19 seconds", () => {
    startMusicPlayer("Alpha");

    const refillBuffer = stallTrack();
    jest.advanceTimersByTime(19_000);
    refillBuffer();
    jest.advanceTimersByTime(60_000);

    expect(listPlayingFiles()).toEqual(["alpha.mp3"]);
  });

  test("does not time out while paused", () => {
    setStreamFault(getAudioUrl("Alpha"), "stall");
    const player = startMusicPlayer("Alpha");

    player.pausePlayback();
    jest.advanceTimersByTime(60_000);

    expect(player.failedTitles).toEqual([]);
  });

  test("agrees with the native player after any sequence of actions and failures", async () => {
    const actionNames = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), {
      maxLength: 25,
      size: "max",
    });
    const property = fc.asyncProperty(
      fc.subarray(TITLES),
      actionNames,
      async (failingTitles, names) => {
        resetMediaSystem();
        failingTitles.forEach((title) =>
          setStreamFault(getAudioUrl(title), "error"),
        );
        const player = startMusicPlayer("Alpha");

        for (const name of names) {
          ACTIONS[name](player);
          // A remote command's events stay pending, so that they race with the next action.
          if (!name.startsWith("pressRemote")) flushNativeEvents();
          // A probe needs several microtasks, so its result races with the later actions.
          await Promise.resolve();
        }
        await jest.advanceTimersByTimeAsync(120_000);

        const { track, isPlaying } = player.getState();
        expect(listPlayingFiles()).toEqual(
          isPlaying ? [`${track.title.toLowerCase()}.mp3`] : [],
        );
        expect(mediaSystem.lockScreen?.metadata.title).toBe(track?.title);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
