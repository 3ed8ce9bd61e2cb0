import {
  AsYouType,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

/** `+12025550143` as "+1 202 555 0143". A short number, such as 911, stays as it is. */
export const formatPhone = (number) =>
  parsePhoneNumberFromString(number)?.formatInternational() ?? number;

/**
 * What was typed or pasted, in E.164, or null if it cannot be a phone number. A leading `+`
 * outranks `country`.
 */
export const toE164 = (text, country) => {
  const phone = parsePhoneNumberFromString(text, country);
  return phone?.isPossible() ? phone.number : null;
};

/** A number being typed, grouped as its country writes it, and the country that it points to. */
export const groupAsTyped = (text, country) => {
  const formatter = new AsYouType(country);
  const grouped = formatter.input(parseIncompletePhoneNumber(text));
  return { grouped, country: formatter.isInternational() ? formatter.getCountry() : country };
};
