import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

const [POINT, LINE, AREA] = [1, 2, 3];

const each = (value, ...kinds) => Object.fromEntries(kinds.map((kind) => [kind, value]));

const ROADS = {
  highway: 'highway',
  ...each('avenue', 'major_road', 'medium_road'),
  minor_road: 'street',
};
const PARKS = ['park', 'cemetery', 'golf_course', 'playground', 'pitch', 'recreation_ground'];
const GROUNDS = {
  ...each('park', ...PARKS),
  ...each('wood', 'wood', 'forest', 'nature_reserve', 'national_park'),
  ...each('sand', 'beach', 'sand'),
  ...each('school', 'school', 'kindergarten', 'college', 'university'),
};
const LANDMARKS = { school: 'school', park: 'park' };
const STREAMS = each('stream', 'river', 'stream', 'canal');

/** The layer of ours that a feature is drawn in, if any. */
const layerOf = (source, type, kind, detail) => {
  if (source === 'roads' && type === LINE) return detail === 'service' ? null : ROADS[kind];
  if (source === 'water' || source === 'physical_line') {
    return { [AREA]: 'water', [LINE]: STREAMS[kind] }[type];
  }
  return (source === 'landuse' || source === 'natural') && type === AREA ? GROUNDS[kind] : null;
};

/** The sort of name that a feature gets, if any. */
const nameSortOf = (source, type, kind, detail, layer) => {
  if (type === LINE) return layer === 'stream' ? 'water' : layer;
  if (type !== POINT) return null;
  if (source === 'pois') return LANDMARKS[kind];
  if (source !== 'places') return null;
  return detail === 'city' || detail === 'town' ? 'town' : 'district';
};

const SOURCES = ['landuse', 'natural', 'water', 'physical_line', 'roads', 'places', 'pois'];

/** What we draw and name from one tile of the Protomaps basemap, on the Mercator square. */
export const readTile = ({ z, x, y }, bytes) => {
  const { layers } = new VectorTile(new PbfReader(bytes));
  const [shapes, names] = [[], []];
  for (const source of SOURCES.filter((name) => layers[name])) {
    for (let index = 0; index < layers[source].length; index += 1) {
      const feature = layers[source].feature(index);
      const { type, properties, extent } = feature;
      // Versions before 4 put "pmap:" in front of these.
      const kind = properties['pmap:kind'] ?? properties.kind;
      const detail = properties['pmap:kind_detail'] ?? properties.kind_detail;
      const layer = layerOf(source, type, kind, detail);
      const sort = properties.name && nameSortOf(source, type, kind, detail, layer);
      if (!layer && !sort) continue;
      const toWorld = (at) => ({
        x: (x + at.x / extent) / 2 ** z,
        y: (y + at.y / extent) / 2 ** z,
      });
      const lines = feature.loadGeometry().map((line) => line.map(toWorld));
      if (layer) shapes.push({ layer, lines });
      if (sort) names.push(...lines.map((line) => ({ text: String(properties.name), sort, line })));
    }
  }
  return { shapes, names };
};
