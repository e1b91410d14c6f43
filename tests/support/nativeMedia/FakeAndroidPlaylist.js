import { FakePlaylist } from "./FakePlaylist";
import { mediaSystem } from "./mediaSystem";

/** Follows expo-audio's AudioPlaylist.kt and BaseAudioPlayer.kt, which wrap an ExoPlayer. */
export class FakeAndroidPlaylist extends FakePlaylist {
  get isLoaded() {
    return this.itemState === "ready";
  }

  get isBuffering() {
    return ["loading", "stalled"].includes(this.itemState);
  }

  /** During buffering, a status repeats the `playing` value from before it began. */
  emitStatus(fields) {
    if (!this.isBuffering) this.wasPlaying = this.playing;
    super.emitStatus({ playing: Boolean(this.wasPlaying), ...fields });
  }

  skipTo(index) {
    if (!this.sources[index]) return;
    if (this.hasFailed) {
      // Only the constructor calls prepare(), so the player stays idle.
      this.currentIndex = index;
      this.emitStatus();
    } else {
      this.loadItem(index);
    }
  }

  failItem() {
    this.hasFailed = true;
    this.setItemState("idle", {
      error: { message: "Source error", code: 2004 },
    });
    this.emitStatus();
  }

  /** The first call binds to the playback service, and takes effect once it has connected. */
  setActiveForLockScreen(isActive, metadata, options) {
    this.metadata = metadata;
    const connectService = () => {
      this.isServiceBound = true;
      super.setActiveForLockScreen(isActive, this.metadata, options);
    };
    if (this.isServiceBound) connectService();
    else this.scheduleTask(connectService);
  }

  updateLockScreenMetadata(metadata) {
    this.metadata = metadata;
    super.updateLockScreenMetadata(metadata);
  }

  destroy() {
    if (mediaSystem.lockScreen?.playlist === this)
      mediaSystem.serviceStopCount += 1;
    super.destroy();
  }
}
