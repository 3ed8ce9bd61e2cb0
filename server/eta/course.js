import { leastBy } from './leastBy.js';
import { bestPasses, buildLine, flatten, passesNear } from './line.js';

const MAX_CHOICES = 12;

// Costs are in metres between a stop and the line.
const KERB_METRES = 20;
const CHOICE_METRES = 200;
const SAME_PLACE_COST = 30;
const OUT_OF_ORDER_COST = 500;
const TIE_BREAK = 1e-6;

const passesOf = (line, stop) => {
  const passes = passesNear(line, flatten(line, stop), Infinity);
  const nearest = leastBy(passes, ({ gap }) => gap).gap;
  const choices = passes.filter(({ gap }) => gap <= nearest + CHOICE_METRES);
  return bestPasses(choices, MAX_CHOICES, ({ gap }) => gap);
};

const orderCost = (from, to) => {
  if (to > from) return 0;
  return Math.min(OUT_OF_ORDER_COST, SAME_PLACE_COST + from - to);
};

const cheapest = (chains) => leastBy(chains, ({ cost }) => cost);

/** Gives each stop one pass, so that together they lie nearest the line and in order (Viterbi). */
const placeInOrder = (choices, tieBreak) => {
  let chains = [{ metres: -Infinity, cost: 0, before: null }];
  for (const passes of choices) {
    const earlier = chains;
    chains = passes.map(({ metres, gap }) => {
      const own = Math.max(gap, KERB_METRES) + tieBreak * metres;
      const extend = (before) => before.cost + orderCost(before.metres, metres) + own;
      return cheapest(earlier.map((before) => ({ metres, before, cost: extend(before) })));
    });
  }
  const places = [];
  for (let link = cheapest(chains); link.before; link = link.before) places.push(link.metres);
  return places.reverse();
};

/**
 * A route measured along its line. Where the stops' order does not tell which of two passes serves
 * a stop, `metres` is the first and `lastMetres` the last; otherwise they are the same.
 */
export const buildCourse = ({ polyline, stops }) => {
  const line = buildLine(polyline);
  const ordered = stops.toSorted((a, b) => a.sequence - b.sequence);
  const choices = ordered.map((stop) => passesOf(line, stop));
  const [first, last] = [placeInOrder(choices, TIE_BREAK), placeInOrder(choices, -TIE_BREAK)];
  const placed = ordered.map(({ id, lat, lng }, index) => ({
    id,
    lat,
    lng,
    metres: first[index],
    lastMetres: Math.max(first[index], last[index]),
  }));
  return { line, stops: placed };
};
