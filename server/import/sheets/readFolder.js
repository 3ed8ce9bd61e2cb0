import { isSupportedCountry } from 'libphonenumber-js';
import { statSync } from 'node:fs';

import { noteDistantZone } from './checkPlaces.js';
import { gatherFamilies } from './gatherFamilies.js';
import { gatherRoutes } from './gatherRoutes.js';
import { gatherSeats } from './gatherSeats.js';
import { ridersSheet, ROUTES_SHEET, STOPS_SHEET } from './layout.js';
import { readSheet } from './readSheet.js';
import { CommandError } from '../../cli/CommandError.js';

const readCountry = (text = 'US') => {
  const country = text.trim().toUpperCase().replace(/^UK$/, 'GB');
  if (isSupportedCountry(country)) return country;
  throw new CommandError(`--country: "${text}" is not a two-letter code such as US, CA or GB.`);
};

/** Reads and cross-checks the three sheets. The result is whole only if no error was found. */
export const readFolder = (dir, { country, timezone }, findings) => {
  if (!statSync(dir, { throwIfNoEntry: false })?.isDirectory()) {
    throw new CommandError(
      `${dir} is not a folder. Name the one that holds routes.csv, stops.csv and riders.csv.`
    );
  }
  const [routeRows, stopRows, riderRows] = [
    ROUTES_SHEET,
    STOPS_SHEET,
    ridersSheet(readCountry(country)),
  ].map((sheet) => readSheet(dir, sheet, findings));

  const routes = routeRows ? gatherRoutes(routeRows, stopRows, timezone) : new Map();
  noteDistantZone(stopRows ?? [], timezone, findings);
  return {
    routes: [...routes.values()],
    seats: routeRows && stopRows && riderRows ? gatherSeats(riderRows, routes) : [],
    ...gatherFamilies(riderRows ?? []),
  };
};
