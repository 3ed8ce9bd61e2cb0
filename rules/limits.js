export const MESSAGE_MAX_LENGTH = 1000;
export const REASON_MAX_LENGTH = 200;
export const RIDE_RANGE_MAX_DAYS = 93;
export const BATCH_MAX_ITEMS = 5000;
export const CHECK_MAX_ITEMS = 500;
export const PROVIDER_ID_MAX_LENGTH = 64;
export const NAME_MAX_LENGTH = 200;
export const ROUTE_MAX_STOPS = 400;
export const POLYLINE_MAX_LENGTH = 100_000;
export const TRIP_MAX_RIDERS = 500;
export const CODE_LENGTH = 6;
export const CODE_RESEND_SECONDS = 60;
export const APPROACH_MINUTES = { min: 2, max: 15, default: 5 };
export const HEARTBEAT_MS = 20_000;
export const SESSION_IDLE_DAYS = 30;
export const SESSION_ENDED_CLOSE_CODE = 4401;

/** Length in Unicode code points, the unit of every text limit. */
export const textLength = (text) => [...text].length;
