import { FakeSharedObject } from "./FakeSharedObject";
import { mediaSystem, requestStream, STREAM_DURATION_SEC } from "./mediaSystem";

/** The behaviour that expo-audio's AudioPlaylist has on both platforms. */
export class FakePlaylist extends FakeSharedObject {
  currentIndex = 0;
  currentTime = 0;
  isPlayRequested = false;
  /** "loading", "ready", "stalled" or "idle". */
  itemState = "idle";

  constructor(sources) {
    super();
    this.sources = [...sources];
    mediaSystem.playlists.add(this);
    this.loadItem(0);
  }

  get playing() {
    return this.isPlayRequested && this.itemState === "ready";
  }

  get isLastItem() {
    return this.currentIndex === this.sources.length - 1;
  }

  emitStatus(fields) {
    const { currentIndex, currentTime, playing, isBuffering, isLoaded } = this;
    const duration = ["ready", "stalled"].includes(this.itemState)
      ? STREAM_DURATION_SEC
      : 0;
    const status = {
      currentIndex,
      currentTime,
      duration,
      playing,
      isBuffering,
      isLoaded,
      didJustFinish: false,
    };
    this.emitEvent("playlistStatusUpdate", { ...status, ...fields });
  }

  loadItem(index) {
    if (index !== this.currentIndex) {
      this.emitEvent("trackChanged", {
        previousIndex: this.currentIndex,
        currentIndex: index,
      });
    }
    Object.assign(this, {
      currentIndex: index,
      currentTime: 0,
      itemState: "loading",
    });
    this.emitStatus();
    clearTimeout(this.loadTimeoutId);
    this.loadTimeoutId = this.scheduleTask(() => {
      const outcome = requestStream(this.sources[index].uri);
      if (outcome === "error") this.failItem();
      if (outcome === "ready") this.setItemState("ready");
    });
  }

  setItemState(itemState, statusFields) {
    this.itemState = itemState;
    this.emitStatus(statusFields);
  }

  finishItem() {
    // The last periodic status precedes the end by up to one update interval.
    this.currentTime = STREAM_DURATION_SEC - 0.5;
    this.emitStatus();
    if (this.isLastItem) this.setItemState("idle", { didJustFinish: true });
    else this.next();
  }

  next() {
    this.skipTo(this.currentIndex + 1);
  }

  previous() {
    this.skipTo(this.currentIndex - 1);
  }

  setPlayRequested(isPlayRequested) {
    this.assertNotReleased();
    const wasPlaying = this.playing;
    this.isPlayRequested = isPlayRequested;
    // Neither platform reports a play or a pause that happens during buffering.
    if (this.playing !== wasPlaying) this.emitStatus();
  }

  play() {
    this.setPlayRequested(!mediaSystem.isPhoneCallActive);
  }

  pause() {
    this.setPlayRequested(false);
  }

  async seekTo(seconds) {
    this.assertNotReleased();
    this.currentTime = seconds;
    this.emitStatus();
  }

  add(source) {
    this.sources.push(source);
    this.emitStatus();
  }

  remove(index) {
    if (index <= this.currentIndex) {
      throw new Error(
        `remove(${index}) at currentIndex ${this.currentIndex} restarts the track on iOS`,
      );
    }
    this.sources.splice(index, 1);
    this.emitStatus();
  }

  clear() {
    this.pause();
    clearTimeout(this.loadTimeoutId);
    Object.assign(this, { sources: [], currentIndex: 0, currentTime: 0 });
    this.setItemState("idle");
  }

  setActiveForLockScreen(isActive, metadata, options) {
    this.assertNotReleased();
    mediaSystem.lockScreen = isActive
      ? { playlist: this, metadata, options, hasPlayPauseHandlers: true }
      : null;
  }

  updateLockScreenMetadata(metadata) {
    this.assertNotReleased();
    if (mediaSystem.lockScreen?.playlist === this)
      mediaSystem.lockScreen.metadata = metadata;
  }

  /** Leaves the audio playing, as both platforms do. */
  destroy() {
    this.assertNotReleased();
    if (mediaSystem.lockScreen?.playlist === this)
      mediaSystem.lockScreen = null;
  }

  release() {
    super.release();
    mediaSystem.playlists.delete(this);
  }
}
