import {
  advanceAudio,
  finishTrack,
  getAudioPosition,
  listPlayingFiles,
  stallTrack,
  startPhoneCall,
} from "../support/mediaControls";
import { mediaSystem } from "../support/nativeMedia/mediaSystem";
import {
  buildTracks,
  describeEachPlatform,
  flushNativeEvents,
  startMusicPlayer,
} from "../support/testMusicPlayer";

describeEachPlatform(() => {
  test("never shows an earlier track while starting a later one", () => {
    const player = startMusicPlayer("Beta");
    const displayedTitles = new Set();
    player.store.subscribe(() =>
      displayedTitles.add(player.getState().track.title),
    );

    player.toggleTrack("Gamma");
    flushNativeEvents();

    expect([...displayedTitles]).toEqual(["Gamma"]);
  });

  test("follows the native playlist to the next track", () => {
    const player = startMusicPlayer("Alpha");

    finishTrack();
    flushNativeEvents();

    expect(player.getState()).toMatchObject({
      track: { title: "Beta" },
      isPlaying: true,
      isBuffering: false,
    });
    expect(mediaSystem.lockScreen.metadata).toStrictEqual({
      title: "Beta",
      artist: "DJ Test",
    });
  });

  test("stops and clears the lock screen after the last track", () => {
    const player = startMusicPlayer("Gamma");

    finishTrack();
    flushNativeEvents();

    expect(player.getState().track).toBeNull();
    expect(mediaSystem.lockScreen).toBeNull();
  });

  test("stays paused when skipping", () => {
    const player = startMusicPlayer("Alpha");
    player.pausePlayback();

    player.skipToNextTrack();
    flushNativeEvents();

    expect(listPlayingFiles()).toEqual([]);
    expect(mediaSystem.lockScreen.metadata.title).toBe("Beta");
  });

  test.each([
    { startTitle: "Beta", elapsedSec: 2, expectedFile: "alpha.mp3" },
    { startTitle: "Beta", elapsedSec: 3, expectedFile: "beta.mp3" },
    { startTitle: "Alpha", elapsedSec: 2, expectedFile: "alpha.mp3" },
  ])(
    "previous at $elapsedSec s of $startTitle starts $expectedFile",
    ({ startTitle, elapsedSec, expectedFile }) => {
      const player = startMusicPlayer(startTitle);
      advanceAudio(elapsedSec);
      flushNativeEvents();

      player.skipToPreviousTrack();
      flushNativeEvents();

      expect(listPlayingFiles()).toEqual([expectedFile]);
      expect(getAudioPosition()).toBe(0);
    },
  );

  test("stays paused when a status arrives after a pause during buffering", () => {
    const player = startMusicPlayer("Alpha");
    stallTrack();

    player.pausePlayback();
    flushNativeEvents();

    expect(player.getState()).toMatchObject({
      isPlaying: false,
      isBuffering: false,
    });
  });

  test("stays paused when play is refused during a phone call", () => {
    const player = startMusicPlayer("Alpha");
    startPhoneCall();
    flushNativeEvents();

    player.toggleTrack("Alpha");
    flushNativeEvents();

    expect(player.getState().isPlaying).toBe(false);
  });

  test("stops downloading a track that the user skips", () => {
    const player = startMusicPlayer("Alpha");
    const [replacedPlaylist] = mediaSystem.playlists;

    player.skipToNextTrack();

    expect(replacedPlaylist.sources).toEqual([]);
  });

  test("releases every native playlist when stopped", () => {
    const player = startMusicPlayer("Alpha");
    player.skipToNextTrack();
    player.skipToNextTrack();

    player.stopPlayback();

    expect(mediaSystem.playlists.size).toBe(0);
  });

  describe.each([
    {
      edit: "inserts a track after it",
      titles: ["Alpha", "Beta", "Delta", "Gamma"],
      expectedFile: "delta.mp3",
    },
    {
      edit: "deletes the track before it",
      titles: ["Beta", "Gamma"],
      expectedFile: "gamma.mp3",
    },
    {
      edit: "reverses the playlist",
      titles: ["Gamma", "Beta", "Alpha"],
      expectedFile: "alpha.mp3",
    },
  ])("when Beta is playing and an editor $edit", ({ titles, expectedFile }) => {
    test("Beta continues from the same position", () => {
      const player = startMusicPlayer("Beta");
      advanceAudio(42);

      player.setTracks(buildTracks(titles));
      flushNativeEvents();

      expect(listPlayingFiles()).toEqual(["beta.mp3"]);
      expect(getAudioPosition()).toBe(42);
    });

    test(`${expectedFile} follows`, () => {
      startMusicPlayer("Beta").setTracks(buildTracks(titles));

      finishTrack();
      flushNativeEvents();

      expect(listPlayingFiles()).toEqual([expectedFile]);
    });
  });

  test("finishes a deleted track and continues with the one after it", () => {
    const [alpha, , gamma] = buildTracks(["Alpha", "Beta", "Gamma"]);
    startMusicPlayer("Beta").setTracks([alpha, gamma]);

    finishTrack();
    flushNativeEvents();

    expect(listPlayingFiles()).toEqual(["gamma.mp3"]);
  });

  test("shows an edit of the playing track on the lock screen", () => {
    const [alpha] = buildTracks(["Alpha"]);

    startMusicPlayer("Alpha").setTracks([
      {
        ...alpha,
        title: "Alpha (Remix)",
        artworkUrl: "https://media.example.com/a.jpg",
      },
    ]);

    expect(mediaSystem.lockScreen.metadata).toEqual({
      title: "Alpha (Remix)",
      artist: "DJ Test",
      artworkUrl: "https://media.example.com/a.jpg",
    });
  });
});
