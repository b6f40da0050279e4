import { createRange } from '../../collections';
import { createMoonPair } from './moon-profile';
import { passesPorutham } from './poruthams';

/** Lists the groom's divisions, numbered from 1, that give `pass` with the bride's division. */
function listGroomNumbers({ name, divisionCount, brideNumber, pass }) {
  const getLongitude = (number) => ((number - 0.5) * 360) / divisionCount;
  return createRange(divisionCount, 1).filter((groomNumber) => {
    const pair = createMoonPair({
      brideMoonLongitude: getLongitude(brideNumber),
      groomMoonLongitude: getLongitude(groomNumber),
    });
    return passesPorutham(name, pair) === pass;
  });
}

test.each([
  ['dina', 1, true, [2, 4, 6, 8, 9, 11, 13, 15, 17, 18, 20, 22, 24, 26, 27]],
  ['gana', 1, false, [3, 9, 10, 14, 16, 18, 19, 23, 24]],
  ['gana', 3, true, [3, 9, 10, 14, 16, 18, 19, 23, 24]],
  ['mahendra', 26, true, [2, 5, 8, 11, 14, 17, 20, 23]],
  ['streeDeergha', 2, false, createRange(13, 2)],
  ['yoni', 1, false, [13, 15]],
  ['yoni', 13, false, [1, 24]],
  ['rajju', 1, false, [1, 9, 10, 18, 19, 27]],
  ['rajju', 2, false, [2, 8, 11, 17, 20, 26]],
  ['rajju', 3, false, [3, 7, 12, 16, 21, 25]],
  ['rajju', 4, false, [4, 6, 13, 15, 22, 24]],
  ['rajju', 5, false, [5, 14, 23]],
  ['vedha', 1, false, [18]],
  ['vedha', 27, false, [10]],
  ['vedha', 14, false, [5, 23]],
])(
  '%s with the bride in nakshatra %d is %s for the traditional list',
  (name, brideNumber, pass, expected) => {
    expect(listGroomNumbers({ name, divisionCount: 27, brideNumber, pass })).toEqual(expected);
  },
);

test.each([
  ['rasi', 2, false, [1, 3, 7, 9]],
  ['rasyadhipati', 5, false, [2, 7, 10, 11]],
  ['rasyadhipati', 4, false, [2, 3, 6, 7, 10, 11]],
  ['vasya', 1, true, [5, 8, 10, 11]],
])(
  '%s with the bride in sign %d is %s for the traditional list',
  (name, brideNumber, pass, expected) => {
    expect(listGroomNumbers({ name, divisionCount: 12, brideNumber, pass })).toEqual(expected);
  },
);
