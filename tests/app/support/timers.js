const running = new Set();

for (const name of ['setTimeout', 'setInterval']) {
  const start = global[name];
  global[name] = (...args) => {
    const timer = start(...args);
    running.add(timer);
    return timer;
  };
}

/** A process that ends takes its timers with it: a toast's, an animation's, a retry's. */
export const stopAllTimers = () => {
  running.forEach((timer) => clearTimeout(timer));
  running.clear();
};
