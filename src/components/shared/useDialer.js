import { useState } from 'react';

import NumberDialog from './NumberDialog.js';
import { openDialer } from '../../platform/dialer';

/** `dial` opens the dialer. Render `fallback`: where there is none, it shows the number to copy. */
export const useDialer = (number, title) => {
  const [failed, setFailed] = useState(false);
  return {
    dial: async () => setFailed(!(await openDialer(number))),
    fallback: failed && number && (
      <NumberDialog title={title} number={number} onClose={() => setFailed(false)} />
    ),
  };
};
