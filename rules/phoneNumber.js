import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** `+12025550143` as "+1 202 555 0143". A short number, such as 911, stays as it is. */
export const formatPhone = (number) =>
  parsePhoneNumberFromString(number)?.formatInternational() ?? number;
