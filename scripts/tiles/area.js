import { openAsBlob, statSync } from 'node:fs';
import { FileSource, PMTiles, TileType } from 'pmtiles';

import { DEEPEST_ZOOM, drawTile, squaresOver } from './drawTile.js';
import { placeLabels } from './placeLabels.js';
import { readTile } from './protomaps.js';
import { CommandError } from '../../server/cli/CommandError.js';
import { boundsOf, project, squareKey } from '../../src/components/Map/geometry/mercator.js';

const CREDIT = '© OpenStreetMap contributors';
const MAX_DEEPEST_TILES = 2500;
const MAX_MEGABYTES = 12;
// Estimated, so that a file is refused before the slow work of placing its labels.
const LABEL_BYTES_A_NAME = 400;
const CUT_SMALLER = 'Cut a smaller area with "pmtiles extract --bbox=WEST,SOUTH,EAST,NORTH".';

const openArchive = async (file) => {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
    throw new CommandError(`There is no file at ${file}.`);
  }
  const blob = await openAsBlob(file);
  if ((await blob.slice(0, 7).text()) !== 'PMTiles') {
    throw new CommandError(
      `${file} is not a PMTiles file. Use an extract of the Protomaps basemap.`
    );
  }
  return new PMTiles(new FileSource(new File([blob], file)));
};

const findBounds = async (file, archive) => {
  const header = await archive.getHeader();
  if (header.tileDataOffset + header.tileDataLength > statSync(file).size) {
    throw new CommandError(`${file} is damaged: its end is missing. Download it again.`);
  }
  if (header.tileType !== TileType.Mvt) {
    throw new CommandError(`${file} holds pictures. Use the Protomaps basemap's vector tiles.`);
  }
  const layers = (await archive.getMetadata()).vector_layers ?? [];
  if (!layers.some(({ id }) => id === 'roads')) {
    throw new CommandError(
      `${file} has no "roads" layer. Use an extract of the Protomaps basemap.`
    );
  }
  if (header.maxZoom < DEEPEST_ZOOM) {
    throw new CommandError(
      `${file} ends at zoom ${header.maxZoom}, and street names need zoom ${DEEPEST_ZOOM}.`
    );
  }
  const box = boundsOf([
    project({ lat: header.minLat, lng: header.minLon }),
    project({ lat: header.maxLat, lng: header.maxLon }),
  ]);
  const count = Math.ceil((box.right - box.left) * (box.bottom - box.top) * 4 ** DEEPEST_ZOOM);
  if (count > MAX_DEEPEST_TILES) {
    throw new CommandError(
      `${file} is too large: ${count} tiles at zoom ${DEEPEST_ZOOM}, over the limit of ${MAX_DEEPEST_TILES}. ${CUT_SMALLER}`
    );
  }
  return box;
};

const drawArea = async (file) => {
  const archive = await openArchive(file);
  const [tiles, names] = [{}, []];
  let bytes = 0;
  for (const square of squaresOver(await findBounds(file, archive))) {
    const stored = await archive.getZxy(square.z, square.x, square.y);
    if (!stored) continue;
    const content = readTile(square, stored.data);
    const tile = drawTile(square, content.shapes);
    tiles[squareKey(square)] = tile;
    if (square.z === DEEPEST_ZOOM) names.push(...content.names);
    bytes += JSON.stringify(tile).length;
    if (bytes + names.length * LABEL_BYTES_A_NAME > MAX_MEGABYTES * 1e6) {
      throw new CommandError(
        `${file} is too large: it would add over ${MAX_MEGABYTES} MB to the app. ${CUT_SMALLER}`
      );
    }
  }
  if (!Object.values(tiles).some(({ street, avenue, highway }) => street || avenue || highway)) {
    throw new CommandError(`${file} has no streets in the Protomaps basemap's form.`);
  }
  return { tiles, names };
};

/** The app's tiles for a real area, from an extract of the Protomaps basemap. */
export const bundleArea = async (file) => {
  const { tiles, names } = await drawArea(file).catch((error) => {
    if (error instanceof CommandError) throw error;
    throw new CommandError(`${file} is damaged or unsupported: ${error.message || error.name}`);
  });
  placeLabels(tiles, names);
  return { credit: CREDIT, maxZoom: DEEPEST_ZOOM, tiles };
};
