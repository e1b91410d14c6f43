import { Platform } from "react-native";
import { FakeSharedObject } from "./FakeSharedObject";
import { mediaSystem, requestStream } from "./mediaSystem";

const LOAD_ERROR = { message: "Failed to load the player item" };

/** Follows expo-video's VideoPlayer.swift and VideoPlayer.kt. */
export class FakeVideoPlayer extends FakeSharedObject {
  status = "loading";
  isPlayRequested = false;

  constructor({ uri }) {
    super();
    this.uri = uri;
    mediaSystem.videoPlayers.add(this);
    this.outcome = requestStream(uri);
    this.scheduleTask(() => {
      if (this.outcome === "error") this.setStatus("error", LOAD_ERROR);
      if (this.outcome === "ready") this.setStatus("readyToPlay");
    });
  }

  get playing() {
    return this.isPlayRequested && this.status === "readyToPlay";
  }

  /** Loading runs on another thread, so an "immediate-error" is emitted before the first listener exists. */
  addListener(eventName, listener) {
    if (this.outcome === "immediate-error") this.status = "error";
    return super.addListener(eventName, listener);
  }

  setStatus(status, error) {
    this.emitEvent("statusChange", { status, oldStatus: this.status, error });
    this.status = status;
  }

  failItem() {
    this.setStatus("error", LOAD_ERROR);
    // VideoPlayerObserver.swift reports an empty buffer as "loading", even for a failed item.
    if (Platform.OS === "ios") this.setStatus("loading");
  }

  play() {
    this.assertNotReleased();
    this.isPlayRequested = true;
    // VideoManager.swift replaces the category of the shared audio session.
    if (Platform.OS === "ios") mediaSystem.audioMode = null;
  }

  pause() {
    this.assertNotReleased();
    this.isPlayRequested = false;
  }

  release() {
    super.release();
    mediaSystem.videoPlayers.delete(this);
    // NowPlayingManager.swift clears the now-playing data and the play and pause handlers, whichever module set them.
    if (Platform.OS === "ios" && mediaSystem.lockScreen) {
      mediaSystem.lockScreen.metadata = null;
      mediaSystem.lockScreen.hasPlayPauseHandlers = false;
    }
  }
}
