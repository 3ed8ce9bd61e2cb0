import { isUrgent } from './conversations.js';
import { screenWidth } from './screen.js';
import { dateIn, formatClock, formatDay } from '../../../rules/time.js';
import { paint } from '../paint.js';
import { plainLines, plainText } from '../plainText.js';
import { table } from '../table.js';

const MARGIN = '  | ';
const PREVIEW_LENGTH = 30;

export const RIDE_NAMES = { pickup: 'morning', dropoff: 'afternoon' };

const EXCEPTIONS = {
  boarding_missing: () => 'NO BOARDING SCAN',
  drop_off_missing: () => 'NO DROP-OFF SCAN, may still be on the bus',
  wrong_bus: ({ scannedVehicleNumber }) => `WRONG BUS, scanned on bus ${scannedVehicleNumber}`,
  wrong_stop: ({ place }) => `WRONG STOP, scanned at ${place}`,
};

const alarming = (text) => paint(['bold', 'red'], text);

const when = (instant, timezone) => {
  const clock = formatClock(instant, { timezone, language: 'en' });
  const date = dateIn(instant, timezone);
  return date === dateIn(Date.now(), timezone) ? clock : `${formatDay(date, 'en')} ${clock}`;
};

const riding = (childName, { routeName, vehicleNumber }) =>
  [childName, routeName, vehicleNumber && `bus ${vehicleNumber}`].filter(Boolean).join(', ');

const whichRide = ({ date, direction }) => `${formatDay(date, 'en')} ${RIDE_NAMES[direction]}`;

const about = (message) =>
  message.childName
    ? `${riding(message.childName, message)} (${whichRide(message)})`
    : message.children.map((child) => riding(child.firstName, child)).join('; ');

// Wrapped here, so that every row of a parent's text has the margin and none can pose as ours.
const wrap = (line) => {
  const room = screenWidth() - MARGIN.length - 1;
  if (line.length <= room || room < 10) return line;
  return line.match(new RegExp(`.{1,${room}}(?: |$)|.{${room}}`, 'gu'));
};

const quoted = (body) =>
  plainLines(body)
    .flatMap(wrap)
    .map((line) => paint('gray', MARGIN) + line);

export const addressee = ({ number, name }) => `#${number} ${plainText(name)}`;

export const describeMessage = (conversation, message, timezone) => {
  const time = when(message.sentAt, timezone);
  if (message.ours) return [paint('gray', `${time} You`), ...quoted(message.body)].join('\n');
  const { number, name, phone } = conversation;
  const sender = paint('bold', plainText(`#${number} ${time} ${name} ${phone}`));
  const header = [sender, plainText(about(message))].filter(Boolean).join(' · ');
  return [
    message.urgent ? `${alarming('URGENT')} ${header}` : header,
    ...quoted(message.body),
  ].join('\n');
};

export const describeException = (exception, guardians, timezone) => {
  const what = plainText(EXCEPTIONS[exception.type](exception));
  const who = plainText(`${riding(exception.childName, exception)} (${whichRide(exception)})`);
  return [
    alarming(`!! ${when(exception.at, timezone)} ${what}`),
    `   ${who}`,
    ...guardians.map((guardian) => `   Guardian: ${addressee(guardian)} ${guardian.phone}`),
  ].join('\n');
};

export const describeAllClear = (exception, timezone) => {
  const what = `the missing scan of ${when(exception.at, timezone)}`;
  return paint('green', plainText(`Resolved: ${what} · ${riding(exception.childName, exception)}`));
};

export const describeDecision = (row) => {
  const news = { skipped: 'Skipped', confirmed: 'Confirmed' }[row.decision] ?? 'Expected again';
  const line = `${news} this ${RIDE_NAMES[row.direction]}: ${riding(row.childName, row)}`;
  return paint('gray', plainText(row.reason ? `${line} · ${row.reason}` : line));
};

const preview = (body = '') => {
  const characters = [...plainText(body)];
  return characters.slice(0, PREVIEW_LENGTH).join('') + (characters[PREVIEW_LENGTH] ? '…' : '');
};

export const describeList = (conversations, timezone) => {
  if (conversations.length === 0) return 'No conversations yet.';
  const rows = conversations.map((conversation) => {
    const { phone, unread, messages } = conversation;
    const waiting = unread[0] && `${unread.length} since ${when(unread[0].sentAt, timezone)}`;
    return [
      addressee(conversation),
      phone,
      isUrgent(conversation) ? `URGENT ${waiting}` : waiting,
      preview(messages.at(-1)?.body),
    ];
  });
  return table([['Parent', 'Phone', 'Unread', 'Latest'], ...rows]);
};

export const describeWaiting = (conversations) => {
  const waiting = conversations.filter(({ unread }) => unread.length > 0);
  const urgent = waiting.filter(isUrgent).map(({ number }) => `#${number}`);
  return [
    ...(urgent.length > 0 ? [alarming(`URGENT ${urgent.join(' ')}`)] : []),
    `${waiting.length} waiting`,
  ].join(', ');
};
