/** The inbox requests that this node is holding open. */
export class InboxWaiters {
  #waiting = new Set();
  isClosed = false;

  /** Resolves when the provider's inbox changes, or after `ms`. */
  wait(providerId, ms) {
    return new Promise((resolve) => {
      const waiter = {
        providerId,
        release: () => {
          clearTimeout(timer);
          this.#waiting.delete(waiter);
          resolve();
        },
      };
      const timer = setTimeout(waiter.release, Math.max(0, ms));
      this.#waiting.add(waiter);
    });
  }

  wake(providerIds) {
    for (const waiter of this.#waiting) {
      if (providerIds.includes(waiter.providerId)) waiter.release();
    }
  }

  close() {
    this.isClosed = true;
    for (const { release } of this.#waiting) release();
  }
}
