import { screen } from "@testing-library/react-native";
import { listPlayingFiles } from "./mediaControls";
import { buildTrack, buildVideo } from "./playlistData";
import { renderApp } from "./renderApp";
import { createTestContent } from "./testData";
import { pressButton } from "./userActions";
import { waitUntil } from "./waitUntil";

export function createTestTracks(titles) {
  return Promise.all(
    titles.map((title, position) =>
      createTestContent("tracks", buildTrack(title, position)),
    ),
  );
}

export function createTestVideos(titles) {
  return Promise.all(
    titles.map((title, position) =>
      createTestContent("videos", buildVideo(title, position)),
    ),
  );
}

export function waitForPlayingFiles(expectedFileNames) {
  return waitUntil(() => expect(listPlayingFiles()).toEqual(expectedFileNames));
}

/** Opens Music with the playlist Alpha, Beta, Gamma, and waits until Alpha is playing. */
export async function renderPlayingMusic() {
  await createTestTracks(["Alpha", "Beta", "Gamma"]);
  const app = await renderApp({ location: "/music" });
  await pressButton("Play");
  await screen.findByText("Now playing");
  return app;
}
