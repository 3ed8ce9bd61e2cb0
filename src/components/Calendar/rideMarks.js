/** How each kind of ride looks in the month. Every kind has its own shape, not only a colour. */
export const MARKS = {
  scheduled: { icon: 'circle-medium', tone: 'neutral' },
  confirmed: { icon: 'check-circle', tone: 'success' },
  skipped: { icon: 'close-thick', tone: 'neutral' },
  pending: { icon: 'timer-sand', tone: 'warning' },
  failed: { icon: 'alert', tone: 'danger' },
  cancelled: { icon: 'minus-thick', tone: 'neutral' },
};

export const markOf = ({ state, decision, pendingChange, failedChange }) => {
  if (state === 'cancelled') return 'cancelled';
  if (pendingChange) return 'pending';
  if (failedChange) return 'failed';
  return decision?.decision ?? 'scheduled';
};
