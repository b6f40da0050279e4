import { normalizeDegrees } from '../astronomy/angles';
import { getItem } from '../collections';

/** Clockwise from north. */
export const VASTU_ZONES = [
  'n',
  'nne',
  'ne',
  'ene',
  'e',
  'ese',
  'se',
  'sse',
  's',
  'ssw',
  'sw',
  'wsw',
  'w',
  'wnw',
  'nw',
  'nnw',
] as const;
export type VastuZone = (typeof VASTU_ZONES)[number];

export const ZONE_DEGREES = 360 / VASTU_ZONES.length;

export type VastuElement = 'water' | 'air' | 'fire' | 'earth' | 'space';

export const ZONE_ELEMENTS: Record<VastuZone, VastuElement> = {
  nnw: 'water',
  n: 'water',
  nne: 'water',
  ne: 'water',
  ene: 'air',
  e: 'air',
  ese: 'air',
  se: 'fire',
  sse: 'fire',
  s: 'fire',
  ssw: 'earth',
  sw: 'earth',
  wsw: 'space',
  w: 'space',
  wnw: 'space',
  nw: 'space',
};

export const ROOMS = [
  'entrance',
  'kitchen',
  'bedroom',
  'puja',
  'living',
  'study',
  'guest',
  'toilet',
  'storage',
] as const;
export type Room = (typeof ROOMS)[number];

export type RoomFit = 'ideal' | 'acceptable' | 'unsuited';

/** A zone in neither list is acceptable for the room. */
export const ROOM_ZONES: Record<
  Room,
  { ideal: readonly VastuZone[]; unsuited: readonly VastuZone[] }
> = {
  entrance: { ideal: ['n', 'ne', 'e', 'w'], unsuited: ['ese', 'se', 'ssw', 'sw'] },
  kitchen: { ideal: ['se', 'sse'], unsuited: ['n', 'nne', 'ne', 'sw'] },
  bedroom: { ideal: ['s', 'sw', 'w'], unsuited: ['ne', 'ese', 'se', 'ssw', 'wnw'] },
  puja: { ideal: ['nne', 'ne', 'e'], unsuited: ['ese', 's', 'ssw', 'sw', 'wnw'] },
  living: { ideal: ['n', 'ene', 'e', 'nw'], unsuited: ['ese', 'ssw', 'wnw'] },
  study: { ideal: ['ne', 'e', 'wsw'], unsuited: ['ese', 'ssw', 'wnw'] },
  guest: { ideal: ['nw', 'nnw'], unsuited: ['sw'] },
  toilet: { ideal: ['ese', 'ssw', 'wnw'], unsuited: ['n', 'nne', 'ne', 'e', 'se', 'sw'] },
  storage: { ideal: ['ssw', 'sw', 'w', 'wnw'], unsuited: ['n', 'nne', 'ne'] },
};

/** `heading` is in degrees clockwise from magnetic north. Each zone is centred on its direction. */
export function getVastuZone(heading: number): VastuZone {
  return getItem(
    VASTU_ZONES,
    Math.floor(normalizeDegrees(heading + ZONE_DEGREES / 2) / ZONE_DEGREES),
  );
}

export function getRoomFit(room: Room, zone: VastuZone): RoomFit {
  if (ROOM_ZONES[room].ideal.includes(zone)) return 'ideal';
  return ROOM_ZONES[room].unsuited.includes(zone) ? 'unsuited' : 'acceptable';
}

export function listIdealRooms(zone: VastuZone): Room[] {
  return ROOMS.filter((room) => getRoomFit(room, zone) === 'ideal');
}
