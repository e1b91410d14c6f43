/** An Expo shared object: its events reach JavaScript asynchronously, and it is unusable once released. */
export class FakeSharedObject {
  subscriptions = new Set();
  isReleased = false;

  addListener(eventName, listener) {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  emitEvent(eventName, payload) {
    this.scheduleTask(() => {
      for (const subscription of this.subscriptions) {
        if (subscription.eventName === eventName)
          subscription.listener(payload);
      }
    });
  }

  scheduleTask(runTask) {
    return setTimeout(() => this.isReleased || runTask(), 0);
  }

  assertNotReleased() {
    if (this.isReleased) {
      throw new Error("Cannot use shared object that was already released");
    }
  }

  release() {
    this.isReleased = true;
  }
}
