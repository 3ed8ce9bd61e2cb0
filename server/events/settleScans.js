import { MINUTE } from '../../rules/durations.js';
import { isAlarm, isScan } from '../../rules/eventTypes.js';
import { byOccurrence, foldRide } from '../../rules/rideStatus.js';
import { toIso } from '../instants.js';

const DOUBLE_TAP_MS = 2 * MINUTE;

const isAnnounced = ({ facts }) => !facts.repeat;

/** Whether an announced scan of the same kind and bus is close by, with no other scan between. */
const isDoubleTap = (scans, index) =>
  [-1, 1].some((step) => {
    const scan = scans[index];
    for (let other = index + step; scans[other]; other += step) {
      const { type, scannedTripId, at } = scans[other];
      const isSameKind = type === scan.type && scannedTripId === scan.scannedTripId;
      if (!isSameKind || Math.abs(at - scan.at) > DOUBLE_TAP_MS) return false;
      if (isAnnounced(scans[other])) return true;
    }
    return false;
  });

const reportExceptions = (journal, ride, scan, scans) => {
  const isFirstOnBus = !scans.some(
    (other) => other !== scan && isAnnounced(other) && other.scannedTripId === scan.scannedTripId
  );
  if (scan.facts.scheduledBus && isFirstOnBus) journal.reportToProvider(ride, 'wrong_bus', scan);
  if (scan.facts.wrongStop) journal.reportToProvider(ride, 'wrong_stop', scan);
};

// Every scan starts as a repeat. So when the first of two taps is withdrawn, the second takes over.
const announceScans = (journal, ride) => {
  const scans = ride.events.filter((event) => isScan(event) && !event.voided).sort(byOccurrence);
  const announced = [];
  for (const [index, scan] of scans.entries()) {
    if (isAnnounced(scan) || isDoubleTap(scans, index)) continue;
    const { repeat, ...facts } = scan.facts;
    journal.changeEvent(scan, { facts });
    journal.alert(ride, scan);
    reportExceptions(journal, ride, scan, scans);
    announced.push(scan);
  }
  return announced;
};

const aboutScan = ({ type, at, facts }) => ({ scanType: type, scanAt: toIso(at), bus: facts.bus });

/**
 * Tells guardians what a ride's new scans and corrections mean.
 *
 * @param {{scan: object, correction: object}[]} withdrawals scans that a correction has just met
 * @param {object | null} statusBefore the ride's status event before any of this
 */
export const settleScans = (journal, ride, withdrawals, statusBefore) => {
  for (const { scan } of withdrawals) journal.withdraw(ride, scan);
  const { lastScan, statusEvent } = foldRide(ride.state, ride.events);
  const isResolved = statusBefore && isAlarm(statusBefore) && statusEvent !== statusBefore;
  const alarmed = new Set(isResolved ? journal.alertedOf(ride, statusBefore) : []);

  for (const { scan, correction } of withdrawals) {
    const facts = { ...correction.facts, ...aboutScan(scan), lastScanType: lastScan?.type };
    const event = journal.addEvent(ride, { ...correction, facts });
    // With its boarding withdrawn, a missing drop-off is no longer missing.
    const guardians = new Set([...journal.alertedOf(ride, scan), ...(lastScan ? [] : alarmed)]);
    journal.alert(ride, event, { guardians });
  }

  // An alarmed guardian who gets the resolving scan's own alert needs no second one.
  for (const scan of announceScans(journal, ride)) {
    const resolves = scan.type === lastScan.type || statusBefore?.type === 'boarding_missing';
    if (!resolves) continue;
    for (const guardian of journal.alertedOf(ride, scan)) alarmed.delete(guardian);
  }
  if (lastScan && alarmed.size > 0) {
    const event = journal.addEvent(ride, {
      type: 'corrected',
      facts: { ...aboutScan(lastScan), resolves: true },
    });
    journal.alert(ride, event, { guardians: alarmed });
  }
};
