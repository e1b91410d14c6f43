import { Platform } from "react-native";
import { FakeSharedObject } from "./FakeSharedObject";
import { mediaSystem, requestStream } from "./mediaSystem";

/** Follows expo-video's VideoPlayer.swift and VideoPlayer.kt. */
export class FakeVideoPlayer extends FakeSharedObject {
  status = "loading";
  isPlayRequested = false;

  constructor({ uri }) {
    super();
    this.uri = uri;
    mediaSystem.videoPlayers.add(this);
  }

  get playing() {
    return this.isPlayRequested && this.status === "readyToPlay";
  }

  /** Loading starts with the first listener, because a real response is slower than React's effects. */
  addListener(eventName, listener) {
    this.loadTimeoutId ??= this.scheduleTask(() => {
      const outcome = requestStream(this.uri);
      if (outcome === "error") this.failItem();
      if (outcome === "ready") this.setStatus("readyToPlay");
    });
    return super.addListener(eventName, listener);
  }

  setStatus(status, error) {
    this.emitEvent("statusChange", { status, oldStatus: this.status, error });
    this.status = status;
  }

  failItem() {
    this.setStatus("error", { message: "Failed to load the player item" });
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
    // NowPlayingManager.swift clears the now-playing data, whichever module set it.
    if (Platform.OS === "ios" && mediaSystem.lockScreen)
      mediaSystem.lockScreen.metadata = null;
  }
}
