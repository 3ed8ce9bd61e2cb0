/** One launch's clock and timers: real time, plus what a test skips. */
export const createTimers = (device) => {
  const pending = new Set();
  const now = () => Date.now() + (device.clockOffset ?? 0);
  let stopped = false;

  const arm = (timer) => {
    clearTimeout(timer.real);
    if (stopped) return timer;
    pending.add(timer);
    timer.real = setTimeout(
      () => {
        pending.delete(timer);
        if (timer.every) arm(Object.assign(timer, { due: now() + timer.every }));
        timer.callback();
      },
      Math.max(0, timer.due - now())
    );
    return timer;
  };

  const clear = (timer) => {
    clearTimeout(timer?.real);
    pending.delete(timer);
  };

  return {
    globals: {
      setTimeout: (callback, ms = 0) => arm({ callback, due: now() + ms }),
      setInterval: (callback, every) => arm({ callback, every, due: now() + every }),
      clearTimeout: clear,
      clearInterval: clear,
      Date: class extends Date {
        static now = now;
      },
    },
    skip: (ms) => {
      device.clockOffset = (device.clockOffset ?? 0) + ms;
      [...pending].forEach(arm);
    },
    stop: () => {
      stopped = true;
      pending.forEach(clear);
    },
  };
};
