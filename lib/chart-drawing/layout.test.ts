import fc from 'fast-check';
import { FORMATTERS } from '../i18n/formatter';
import { computeBirthChart, computeChartAtInstant } from '../jyotish/birth-chart';
import { addTransits, buildChartDiagram } from '../jyotish/diagram';
import { getBoxCenter } from './geometry';
import { findChartTarget, layOutChart } from './layout';

const DELHI = { tzName: 'Asia/Kolkata', latitude: 28.61, longitude: 77.21 };
const STYLES_AND_LANGUAGES = [
  ['north', 'en'],
  ['north', 'hi'],
  ['south', 'en'],
  ['south', 'hi'],
];

function isStrictlyInside(polygon, x, y) {
  const sides = polygon.map((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    return (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
  });
  return sides.every((side) => side > 0) || sides.every((side) => side < 0);
}

function isBoxInside(polygon, { x, y, width, height }) {
  return [x, x + width].every((cornerX) =>
    [y, y + height].every((cornerY) => isStrictlyInside(polygon, cornerX, cornerY)),
  );
}

function doBoxesOverlap(first, second) {
  const tolerance = 1e-9;
  return (
    first.x < second.x + second.width - tolerance &&
    second.x < first.x + first.width - tolerance &&
    first.y < second.y + second.height - tolerance &&
    second.y < first.y + first.height - tolerance
  );
}

function isHouseValid({ polygon, signBox, labels }) {
  const boxes = [signBox, ...labels.map((label) => label.box)];
  return boxes.every(
    (box, index) =>
      isBoxInside(polygon, box) &&
      !boxes.slice(0, index).some((other) => doBoxesOverlap(box, other)),
  );
}

function isValidEverywhere(diagram) {
  return STYLES_AND_LANGUAGES.every(([style, language]) => {
    const houses = layOutChart(diagram, style, FORMATTERS[language]);
    return (
      houses.every(isHouseValid) &&
      houses.flatMap((house) => house.labels).length === diagram.placements.length
    );
  });
}

function createDiagram(birthDate, birthTime) {
  return buildChartDiagram(computeBirthChart({ birthDate, birthTime, ...DELHI }), 'd1');
}

const instantArbitrary = fc.noBias(
  fc.date({ min: new Date('1900-01-02'), max: new Date('2030-01-01'), noInvalidDate: true }),
);

test('over 10,000 births, no label overlaps another or leaves its house', () => {
  const kindArbitrary = fc.constantFrom('d1', 'd9', 'd10', 'chalit', 'moon');
  fc.assert(
    fc.property(instantArbitrary, kindArbitrary, (instant, kind) =>
      isValidEverywhere(buildChartDiagram(computeChartAtInstant(instant, DELHI), kind)),
    ),
    { seed: 1962, numRuns: 10_000 },
  );
}, 180_000);

test('transits fit beside the birth planets', () => {
  fc.assert(
    fc.property(instantArbitrary, instantArbitrary, (birthInstant, transitInstant) =>
      isValidEverywhere(
        addTransits(
          buildChartDiagram(computeChartAtInstant(birthInstant, DELHI), 'd1'),
          transitInstant,
        ),
      ),
    ),
    { seed: 5, numRuns: 500 },
  );
});

describe('the eight bodies in Capricorn on 5 February 1962', () => {
  const hours = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);

  test.each(hours)('fit at %s, also under the transits of that day', (birthTime) => {
    const diagram = createDiagram('1962-02-05', birthTime);
    expect([diagram, addTransits(diagram, new Date('1962-02-05'))].map(isValidEverywhere)).toEqual([
      true,
      true,
    ]);
  });

  test('stay at 10 units or larger in every house', () => {
    const labels = hours.flatMap((birthTime) =>
      STYLES_AND_LANGUAGES.flatMap(([style, language]) =>
        layOutChart(createDiagram('1962-02-05', birthTime), style, FORMATTERS[language]).flatMap(
          (house) => house.labels,
        ),
      ),
    );
    expect(Math.min(...labels.map((label) => label.fontSize))).toBeGreaterThanOrEqual(10);
  });
});

describe('a chart with Virgo rising', () => {
  const diagram = createDiagram('1992-08-14', '09:20');

  test('numbers the North houses by sign, anticlockwise from the top', () => {
    const houses = layOutChart(diagram, 'north', FORMATTERS.en);
    const getSignAt = (x, y) => houses[findChartTarget(houses, { x, y }).house - 1].signText;
    expect([
      getSignAt(174, 87),
      getSignAt(87, 20),
      getSignAt(87, 174),
      getSignAt(174, 260),
    ]).toEqual(['6', '7', '9', '12']);
  });

  test('runs the South signs clockwise from Pisces at the top left', () => {
    const houses = layOutChart(diagram, 'south', FORMATTERS.en);
    const getSignAt = (x, y) => houses[findChartTarget(houses, { x, y }).house - 1].signText;
    expect([getSignAt(40, 40), getSignAt(130, 40), getSignAt(300, 300)]).toEqual([
      'Pisces',
      'Aries',
      'Virgo',
    ]);
  });

  test('finds the planet under a tap', () => {
    const houses = layOutChart(diagram, 'north', FORMATTERS.en);
    const saturnLabel = houses
      .flatMap((house) => house.labels)
      .find((label) => label.name === 'Sa');
    expect(findChartTarget(houses, getBoxCenter(saturnLabel.box))).toEqual({
      house: 5,
      label: saturnLabel,
    });
  });
});
