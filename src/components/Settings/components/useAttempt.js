import { useState } from 'react';

/**
 * Runs an action that may throw, and remembers how its last try went.
 *
 * @returns {[Function, 'idle' | 'busy' | 'done' | 'failed']}
 */
export const useAttempt = (action) => {
  const [outcome, setOutcome] = useState('idle');
  const attempt = async (...args) => {
    setOutcome('busy');
    try {
      await action(...args);
      setOutcome('done');
    } catch {
      setOutcome('failed');
    }
  };
  return [attempt, outcome];
};
