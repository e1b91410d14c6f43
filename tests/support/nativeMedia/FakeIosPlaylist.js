import { FakePlaylist } from "./FakePlaylist";

/** Follows expo-audio's ios/AudioPlaylist.swift, which wraps an AVQueuePlayer. */
export class FakeIosPlaylist extends FakePlaylist {
  get isLoaded() {
    return ["ready", "stalled"].includes(this.itemState);
  }

  /** Also true for an empty queue. */
  get isBuffering() {
    return this.itemState !== "ready";
  }

  skipTo(index) {
    if (!this.sources[index]) return;
    // The queue is emptied and rebuilt, which first reports the old index.
    this.setItemState("idle");
    this.loadItem(index);
  }

  next() {
    if (this.sources[this.currentIndex + 1])
      this.loadItem(this.currentIndex + 1);
  }

  /** The queue removes a failed item and emits no error. */
  failItem() {
    if (this.isLastItem) this.setItemState("idle", { currentTime: NaN });
    else this.next();
  }

  /** An item's duration is indefinite until it loads, which MediaController.swift treats as a live stream. */
  setActiveForLockScreen(isActive, metadata, options) {
    super.setActiveForLockScreen(isActive, metadata, {
      isLiveStream: !this.isLoaded,
      ...options,
    });
  }
}
