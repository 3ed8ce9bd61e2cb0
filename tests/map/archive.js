import { PbfWriter } from 'pbf';
import { zxyToTileId } from 'pmtiles';

const HEADER_BYTES = 127;
const NO_COMPRESSION = 1;

const encode = (write) => {
  const writer = new PbfWriter();
  write(writer);
  return Buffer.from(writer.finish());
};

const zigzag = (value) => (value << 1) ^ (value >> 31);

/** A vector tile with one road across it. */
const roadTile = (properties) => {
  const entries = Object.entries(properties);
  const [moveTo, lineTo] = [9, 10];
  const feature = encode((pbf) => {
    pbf.writePackedVarint(
      2,
      entries.flatMap((_, index) => [index, index])
    );
    pbf.writeVarintField(3, 2);
    pbf.writePackedVarint(4, [moveTo, zigzag(100), zigzag(2000), lineTo, zigzag(3800), 0]);
  });
  const layer = encode((pbf) => {
    pbf.writeStringField(1, 'roads');
    pbf.writeBytesField(2, feature);
    for (const [key, value] of entries) {
      pbf.writeStringField(3, key);
      pbf.writeBytesField(
        4,
        encode((inner) => inner.writeStringField(1, value))
      );
    }
  });
  return encode((pbf) => pbf.writeBytesField(3, layer));
};

/** The bytes of a PMTiles archive whose only tile, 14/8192/8191, holds one road. */
export const archiveOf = ({
  road = { kind: 'minor_road', name: 'Test Street' },
  layer = 'roads',
  tileType = 1,
  maxZoom = 14,
  degrees = 0.01,
} = {}) => {
  const tile = roadTile(road);
  const entry = [1, zxyToTileId(14, 8192, 8191), 1, tile.length, 1];
  const directory = encode((pbf) => entry.forEach((number) => pbf.writeVarint(number)));
  const metadata = Buffer.from(JSON.stringify({ vector_layers: [{ id: layer }] }));
  const sections = [directory, metadata, Buffer.alloc(0), tile];

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  let offset = HEADER_BYTES;
  sections.forEach(({ length }, index) => {
    header.writeUInt32LE(offset, 8 + 16 * index);
    header.writeUInt32LE(length, 16 + 16 * index);
    offset += length;
  });
  header.set([NO_COMPRESSION, NO_COMPRESSION, tileType, 0, maxZoom], 97);
  [0.001, 0.001, degrees, degrees].forEach((edge, index) =>
    header.writeInt32LE(edge * 1e7, 102 + 4 * index)
  );
  return Buffer.concat([header, ...sections]);
};
