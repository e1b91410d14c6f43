// Rewrites the icons in assets/ and every file in dev/media. Requires ffmpeg.
import { mkdirSync, rmSync } from "node:fs";
import path from "node:path";
import { REPOSITORY_ROOT } from "../repositoryRoot.cjs";
import { AVATAR_IMAGE_NAMES, PHOTOS } from "../seed/content/community.js";
import { DAYTIME_SERIES } from "../seed/content/daytimeSeries.js";
import { DAYTIME_VENUES } from "../seed/content/daytimeVenues.js";
import { NIGHTLIFE_SERIES } from "../seed/content/nightlifeSeries.js";
import { NIGHTLIFE_VENUES } from "../seed/content/nightlifeVenues.js";
import { TRACKS, VIDEOS } from "../seed/content/playlists.js";
import * as mediaPaths from "../seed/mediaPaths.js";
import { writeAppIcons } from "./appIcons.js";
import { encodeMp3, encodeSlideshow } from "./ffmpeg.js";
import { renderIllustration } from "./illustrations.js";
import { synthesizeTrack } from "./synthesizer.js";

const MEDIA_DIRECTORY = path.join(REPOSITORY_ROOT, "dev/media");

function prepareOutputPath(mediaPath) {
  const outputPath = path.join(MEDIA_DIRECTORY, mediaPath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  return outputPath;
}

/** The extension of `mediaPath` selects the format. */
function writeIllustration(imageName, mediaPath, size = {}) {
  return renderIllustration(imageName)
    .resize(size)
    .toFile(prepareOutputPath(mediaPath));
}

async function writeGuideImages() {
  const imageNames = new Set([
    ...[...NIGHTLIFE_VENUES, ...DAYTIME_VENUES].flatMap(
      (venue) => venue.imageNames,
    ),
    ...[...NIGHTLIFE_SERIES, ...DAYTIME_SERIES].map(
      (series) => series.imageName,
    ),
  ]);
  for (const imageName of imageNames) {
    await writeIllustration(imageName, mediaPaths.getGuideImagePath(imageName));
  }
}

async function writeUserImages() {
  for (const { imageName } of PHOTOS) {
    await writeIllustration(imageName, mediaPaths.getPhotoPath(imageName));
    await writeIllustration(
      imageName,
      mediaPaths.getPhotoThumbnailPath(imageName),
      { width: 480, height: 480 },
    );
  }
  for (const imageName of Object.values(AVATAR_IMAGE_NAMES)) {
    await writeIllustration(imageName, mediaPaths.getAvatarPath(imageName), {
      width: 320,
      height: 320,
    });
  }
}

async function writeTracks() {
  for (const track of TRACKS) {
    await writeIllustration(
      track.imageName,
      mediaPaths.getArtworkPath(track.key),
      { width: 720, height: 720 },
    );
    encodeMp3(
      synthesizeTrack(track),
      prepareOutputPath(mediaPaths.getAudioPath(track.key)),
    );
  }
}

async function writeVideos() {
  for (const { key, trackKey, imageNames } of VIDEOS) {
    await writeIllustration(
      imageNames[0],
      mediaPaths.getVideoThumbnailPath(key),
      { width: 1024, height: 576 },
    );
    encodeSlideshow({
      pngImages: await Promise.all(
        imageNames.map((imageName) =>
          renderIllustration(imageName).png().toBuffer(),
        ),
      ),
      audioPath: path.join(MEDIA_DIRECTORY, mediaPaths.getAudioPath(trackKey)),
      outputPath: prepareOutputPath(mediaPaths.getVideoPath(key)),
    });
  }
}

rmSync(MEDIA_DIRECTORY, { recursive: true, force: true });
await writeAppIcons(path.join(REPOSITORY_ROOT, "assets"));
await writeGuideImages();
await writeUserImages();
await writeTracks();
await writeVideos();
