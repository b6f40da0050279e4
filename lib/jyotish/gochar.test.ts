import { computeGochar } from './gochar';

const ARIES = 0;
const inHouse = (body, house) => ({ body, signIndex: house - 1 });

describe('computeGochar', () => {
  it('favours the Sun in house 3 from the Moon', () => {
    expect(computeGochar([inHouse('sun', 3)], ARIES)[0].effect).toBe('favourable');
  });

  it('does not favour the Sun in house 4 from the Moon', () => {
    expect(computeGochar([inHouse('sun', 4)], ARIES)[0].effect).toBe('unfavourable');
  });

  it('names the planet that occupies the vedha house', () => {
    const [sun] = computeGochar([inHouse('sun', 3), inHouse('mars', 9)], ARIES);
    expect(sun).toMatchObject({ effect: 'obstructed', obstructingPlanets: ['mars'] });
  });

  it('does not let Saturn obstruct the Sun', () => {
    const [sun] = computeGochar([inHouse('sun', 3), inHouse('saturn', 9)], ARIES);
    expect(sun.effect).toBe('favourable');
  });
});
