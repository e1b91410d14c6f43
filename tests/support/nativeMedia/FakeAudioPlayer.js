import { FakeSharedObject } from "./FakeSharedObject";
import {
  getStreamOutcome,
  mediaSystem,
  STREAM_DURATION_SEC,
} from "./mediaSystem";

/** Follows expo-audio's AudioPlayer while it loads. Unlike a playlist, it reports an error on both platforms. */
export class FakeAudioPlayer extends FakeSharedObject {
  constructor({ uri }) {
    super();
    mediaSystem.probedUrls.push(uri);
    const outcome = getStreamOutcome(uri);
    this.emitEvent("playbackStatusUpdate", {
      isLoaded: outcome === "ready",
      isLive: false,
      duration: outcome === "ready" ? STREAM_DURATION_SEC : 0,
      error: outcome === "error" ? "Source error" : null,
    });
  }
}
