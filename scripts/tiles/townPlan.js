import { blob, block, curve, ribbon, straight } from './sketch.js';
import { AVENUES, SCHOOL_NAME, STREETS } from '../../server/demo/town.js';

const drawn = (layer) => (corners) => ({ layer, corners });
const named = (layer, shape) => (entry) => ({ layer, name: entry[0], corners: shape(entry[1]) });
const roads = (layer, shape, byName) => Object.entries(byName).map(named(layer, shape));
const caption = (sort, name, at) => ({ sort, name, corners: straight(at) });

const RIVER = curve(
  '-2600,1900 -1900,1250 -1350,1350 -950,820 -450,640 0,860 420,800 800,560 1150,260'
);

const NATURE = [
  ...[
    blob('-2500,700 -1800,520 -1350,850 -1000,1050 -1150,1650 -1900,1900 -2600,1500'),
    blob('700,1000 1300,650 2100,800 2300,1500 1500,1900 850,1650'),
    blob('-1500,-1500 -1050,-1900 -500,-1850 -620,-1350 -950,-1000 -1450,-1020'),
  ].map(drawn('wood')),
  ...[
    blob('-1000,560 -500,470 100,500 700,470 900,640 450,950 -50,980 -500,800 -950,960'),
    blob('740,-900 1150,-1050 1200,-400 1150,200 900,420 740,300 760,-300'),
    block(-350, -130, -10, 130),
    block(10, -690, 170, -570),
    block(-710, 150, -550, 270),
    block(370, -410, 530, -290),
    blob('-90,-1330 250,-1350 280,-1030 -110,-1010'),
    blob('-1370,-110 -1020,-110 -1020,190 -1350,200'),
  ].map(drawn('park')),
  drawn('sand')(blob('900,-560 1150,-620 1150,-40 920,-90')),
  drawn('school')(block(190, 290, 440, 450)),
  ...[
    ribbon(RIVER, (share) => 8 + 70 * share),
    blob('1020,330 960,-150 980,-600 1300,-1000 2000,-1150 2500,-600 2300,100 1800,250 1450,620'),
    blob('-290,-60 -200,-90 -110,-30 -150,50 -250,20'),
    blob('0,-1240 150,-1260 190,-1130 40,-1110'),
  ].map(drawn('water')),
  drawn('stream')(curve('-1900,-1700 -1300,-1450 -800,-1600 -350,-1450 -150,-1200 40,-1180')),
];

// Where a street of the old town gives way to a park or the school.
const GAPS = { Maple: [-140, 140], Elm: [280, 460], '5th': [-360, 0] };
const MAIN_ROADS = {
  Oak: [-1750, 1750],
  Laurel: [-900, 1300],
  Main: [-2300, 720],
  '1st': [-1500, 720],
};

const gridRoads = (grid, suffix, [from, to], pointAt) =>
  Object.entries(grid).flatMap(([name, offset]) => {
    const ends = MAIN_ROADS[name] ?? [from, ...(GAPS[name] ?? []), to];
    return [ends.slice(0, 2), ends.slice(2)]
      .filter((stretch) => stretch.length > 0)
      .map((stretch) => ({
        layer: MAIN_ROADS[name] ? 'avenue' : 'street',
        name: `${name} ${suffix}`,
        corners: stretch.map((along) => pointAt(offset, along)),
      }));
  });

const ROADS = [
  ...gridRoads(AVENUES, 'Ave', [-700, 460], (x, y) => [x, y]),
  ...gridRoads(STREETS, 'St', [-720, 720], (y, x) => [x, y]),
  ...roads('highway', curve, {
    'Valley Highway':
      '-1900,-3200 -1450,-1600 -1500,-700 -1500,400 -1150,1500 -360,1750 1200,2300 3000,2400',
  }),
  ...roads('avenue', curve, {
    'Lakeshore Dr':
      '540,-900 560,-1150 1100,-1300 2100,-1450 2800,-700 2500,400 1600,850 900,1000 540,1050',
    'Ridge Rd': '-360,1300 -100,1400 250,1250 540,1300',
    'Meadow Way': '-360,-900 -100,-840 250,-940 540,-900',
    'Quarry Rd': '-360,-1750 -500,-2100 -1200,-2200 -1620,-2200',
  }),
  ...roads('street', curve, {
    'Orchard Cres': '-720,-420 -1000,-440 -1020,-280 -1000,-140',
    'Pippin Ln': '-720,-560 -1150,-600 -1200,-350 -1170,-140',
    'Russet Rd': '-1340,-700 -1360,-400 -1330,-140',
    'Quince Ct': '-720,-280 -820,-290 -900,-260',
    'Mill Rd': '-880,-140 -900,200 -850,440 -720,460',
    'Foundry Ln': '-720,280 -1000,300 -1300,330 -1420,100 -1400,-140',
    'Cooper Ct': '-720,0 -800,10 -885,0',
    'Weaver Way': '-720,140 -800,130 -885,150',
    'Larkspur Loop': '-360,-1050 -200,-960 320,-960 400,-1200 300,-1450 -150,-1430 -360,-1350',
    'Clover Dr': '-360,-1520 0,-1640 450,-1560 620,-1350 600,-1110',
    'Aster Ct': '-360,-1200 -280,-1180 -190,-1220',
    'Thistle Ln': '-720,-700 -740,-950 -580,-1150 -360,-1130',
    'Sorrel St': '-540,-700 -550,-850 -480,-980 -360,-970',
    'Fern Pl': '-180,-700 -170,-790 -180,-868',
    'Poppy Pl': '180,-700 190,-800 180,-905',
    'Teasel Pl': '360,-700 350,-800 360,-918',
    'Bramble Rd': '-1000,-700 -1020,-880 -880,-930 -725,-880',
    'Heron Dr': '-360,1020 -100,1100 250,1020 540,1050',
    'Kestrel Way': '-360,1160 -100,1250 250,1140 540,1180',
    'Wren St': '-80,1068 -70,1250 -60,1550',
    'Finch St': '220,1045 230,1280 240,1520',
    'Osprey Cres': '-360,1480 -60,1600 300,1520 560,1480 540,1300',
    'Plover Loop': '-360,950 -650,950 -850,1150 -650,1400 -360,1390',
    'Swift Ct': '-360,1160 -500,1130 -640,1180',
    'Marina Way': '720,-700 860,-700 900,-500 860,-200 720,-140',
    'Boathouse Ln': '720,140 820,150 920,110',
  }),
];

const CAPTIONS = [
  caption('town', 'Alderbrook', '90,-350'),
  caption('district', 'Northbank', '90,1420'),
  caption('district', 'The Orchards', '-1100,-500'),
  caption('school', SCHOOL_NAME, '380,390'),
  caption('park', 'Town Green', '-170,85'),
  caption('park', 'Riverside Park', '0,610'),
  caption('park', 'Meadow Park', '80,-1060'),
  caption('park', 'Mill Field', '-1190,50'),
  caption('water', 'Lake Alder', '1550,-300'),
  { sort: 'water', name: 'Alder River', corners: RIVER },
];

/** Everything on the town's map, in the plan's metres: `{layer?, name?, sort?, corners}`. */
export const TOWN_PLAN = [...NATURE, ...ROADS, ...CAPTIONS];
