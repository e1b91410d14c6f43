import { execFileSync } from "node:child_process";
import { SAMPLE_RATE } from "./synthesizer.js";

const FRAME_RATE = 24;
const SECONDS_PER_IMAGE = 4;

function runFfmpeg(argumentGroups, input) {
  execFileSync(
    "ffmpeg",
    ["-y", "-loglevel", "error", ...argumentGroups.flat()],
    { input },
  );
}

/** Encodes at a constant bit rate, which lets a player seek by byte range. */
export function encodeMp3(samples, outputPath) {
  const fadeStartSeconds = samples.length / SAMPLE_RATE - 3;
  runFfmpeg(
    [
      ["-f", "f32le", "-ar", `${SAMPLE_RATE}`, "-ac", "1", "-i", "pipe:0"],
      [
        "-af",
        `alimiter=limit=0.9:level=false,afade=t=out:st=${fadeStartSeconds}:d=3`,
      ],
      ["-b:a", "48k", outputPath],
    ],
    Buffer.from(samples.buffer),
  );
}

/** Pans down each of the 4:3 `pngImages` in turn. H.264 with AAC in MP4 plays on both platforms. */
export function encodeSlideshow({ pngImages, audioPath, outputPath }) {
  const durationSeconds = pngImages.length * SECONDS_PER_IMAGE;
  const panFilter = `crop=iw:iw*9/16:0:'(ih-oh)*mod(t,${SECONDS_PER_IMAGE})/${SECONDS_PER_IMAGE}'`;
  runFfmpeg(
    [
      [
        "-f",
        "image2pipe",
        "-framerate",
        `1/${SECONDS_PER_IMAGE}`,
        "-i",
        "pipe:0",
      ],
      ["-ss", "10", "-i", audioPath],
      ["-vf", `scale=1024:768,fps=${FRAME_RATE},${panFilter},format=yuv420p`],
      ["-af", `afade=t=out:st=${durationSeconds - 2}:d=2`],
      [
        "-c:v",
        "libx264",
        "-profile:v",
        "main",
        "-crf",
        "29",
        "-c:a",
        "aac",
        "-b:a",
        "48k",
      ],
      ["-t", `${durationSeconds}`, "-movflags", "+faststart", outputPath],
    ],
    Buffer.concat(pngImages),
  );
}
