/** Each hazard's name, its badge and its advice. */

import { type Hazard, type HazardKind, isOutsideWindow } from '../rules/hazards';
import { isFall } from './hazard-spells';
import { timingOutside, WINDOW_NAME } from './timing';

const AVALANCHE = 'check the avalanche forecast where there is one';

const unscored = (what: string, advice = 'Be off high ground, with time in hand.'): string =>
  `The score covers only ${WINDOW_NAME}, and ${what} can come early or linger. ${advice}`;

const WORDS: Record<HazardKind, { name: string; advice: string }> = {
  stormForceGale: {
    name: 'Storm force',
    advice: 'It may be impossible to stand on high ground. Stay off the hill.',
  },
  gale: {
    name: 'Gale',
    advice: 'Gusts like these can knock you over. Choose a low, sheltered walk instead.',
  },
  thunder: {
    name: 'Thunder',
    advice:
      'Lightning strikes summits and ridges, and storms can come early. Keep off high, open ground, and head down at the first rumble.',
  },
  whiteout: {
    name: 'Whiteout',
    advice:
      'Snow and cloud merge, hiding cornices and drops. Go only if you can navigate by compass and pacing alone.',
  },
  freezingRain: {
    name: 'Freezing rain',
    advice:
      'It coats rock, paths and roads in clear ice that is hard to see, and stays after the rain stops. Keep off steep ground.',
  },
  heavySnow: {
    name: 'Heavy snow',
    advice: `Paths will vanish and drifts build quickly. Allow extra time, and ${AVALANCHE}.`,
  },
  heavyRainOrSnow: {
    name: 'Heavy rain/snow',
    advice:
      'It may fall as rain, sleet or snow. Take full waterproofs and winter kit, and avoid stream crossings.',
  },
  heavyRain: {
    name: 'Heavy rain',
    advice: 'Streams can rise in minutes. Take full waterproofs, and avoid routes that ford them.',
  },
  galeOutsideWindow: { name: 'Gale', advice: unscored('gales') },
  thunderOutsideWindow: {
    name: 'Thunder',
    advice: unscored('storms', 'Be off summits and ridges, with time in hand, and watch the sky.'),
  },
  whiteoutOutsideWindow: { name: 'Whiteout', advice: unscored('a whiteout') },
  freezingRainOutsideWindow: {
    name: 'Freezing rain',
    advice: unscored('freezing rain', 'It leaves clear ice on rock, paths and roads for hours.'),
  },
  heavySnowOutsideWindow: {
    name: 'Heavy snow',
    advice: unscored('snow', 'It hides paths and can close roads, so keep time in hand.'),
  },
  heavyRainOrSnowOutsideWindow: {
    name: 'Heavy rain/snow',
    advice: unscored('rain or snow', 'Take winter kit, and expect high streams for hours after.'),
  },
  heavyRainOutsideWindow: {
    name: 'Heavy rain',
    advice: unscored('rain', 'Streams rise in minutes and stay high for hours, so avoid fords.'),
  },
  strongWind: {
    name: 'Strong wind',
    advice: 'Walking will be slow and balance hard. Keep off narrow ridges and away from edges.',
  },
  severeChill: {
    name: 'Severe chill',
    advice: 'Bare skin can freeze. Cover your face, and carry spare gloves, layers and a shelter.',
  },
  coldAndWet: {
    name: 'Cold and wet',
    advice:
      'Cold rain and wind bring on hypothermia quickly. Take full waterproofs and dry layers, and turn back if anyone keeps shivering.',
  },
  wetRock: {
    name: 'Wet rock',
    advice:
      'Scrambling is much harder on wet rock, which stays greasy after the rain stops. Choose a walkers’ path, or another hill.',
  },
  driftingSnow: {
    name: 'Drifting snow',
    advice: `Blown snow can blind you, and builds cornices and slab on sheltered slopes. Take goggles, keep back from edges, and ${AVALANCHE}.`,
  },
  riversInSpate: {
    name: 'Rivers in spate',
    advice: 'Fords and stepping stones may be impassable. Plan a route that crosses by bridges.',
  },
  heat: {
    name: 'Heat',
    advice: 'Start early, carry more water than usual, and cover up against the sun.',
  },
  snowAndIce: {
    name: 'Snow and ice',
    advice: `Take an ice axe and crampons, know how to use them, and ${AVALANCHE}.`,
  },
  icyGround: {
    name: 'Icy ground',
    advice: 'Paths and rock may be glazed. Carry spikes, or an axe and crampons for steep ground.',
  },
  thaw: {
    name: 'Thaw',
    advice:
      'Soft snow makes slow going, and may give way over streams. Meltwater raises rivers through the day.',
  },
};

export const hazardName = (kind: HazardKind): string => WORDS[kind].name;

export const hazardAdvice = (kind: HazardKind): string => WORDS[kind].advice;

/** Beyond this many characters, a badge gives up its time. */
const BADGE_LENGTH = 17;

export function hazardLabel(hazard: Hazard): string {
  const name = hazardName(hazard.kind);
  if (!isOutsideWindow(hazard.kind)) return name;
  const spell = { hours: hazard.hours, isFall: isFall(hazard.kind) };
  const { early, late } = timingOutside(spell);
  // The evening one is what catches people out.
  if (late) {
    const timed = `${name} ${late.replace('from', 'by')}`;
    return timed.length <= BADGE_LENGTH ? timed : `${name} later`;
  }
  return `${name} ${hazard.kind === 'galeOutsideWindow' ? early?.replace('until', 'to') : 'early'}`;
}
