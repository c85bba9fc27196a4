import type { Area } from './areas';
import type { Hill } from './hill';
import { createNameFinder, type Named } from './name-finder';
import { plainSpelling, withoutLittleWords } from './spelling';

export interface HillMatch {
  hill: Hill;
  /** The hill's name, or the other name that the query is in. */
  matchedName: string;
}

export interface SearchResults {
  hills: HillMatch[];
  areas: Area[];
  /** The query names an area and no hill, as "mull" does despite every Mullach. */
  areasLead: boolean;
  /** Nothing holds the query, so these are near spellings. */
  isNear: boolean;
}

type HillEntry = Named & HillMatch;
type AreaEntry = Named & { area: Area };

const MOST_NEAR_HILLS = 20;
/** Fewer letters than this start a word of too many areas. */
const SHORTEST_AREA_QUERY = 3;

const namesOfArea = (area: Area): string[] => [area.name, ...area.otherNames, area.country];

function hillEntries(hills: readonly Hill[], areas: readonly Area[]): HillEntry[] {
  const places = new Map(areas.map((area) => [area.name, namesOfArea(area).join(' ')]));
  const entries: HillEntry[] = [];
  function add(hill: Hill, matchedName: string): void {
    const place = places.get(hill.area) ?? '';
    entries.push({ name: matchedName, place, hill, matchedName });
    // Each half of "Snowdon - Yr Wyddfa" is a name in its own right.
    if (!matchedName.includes(' - ')) return;
    for (const name of matchedName.split(' - ')) entries.push({ name, place, hill, matchedName });
  }
  hills.forEach((hill) => {
    add(hill, hill.name);
    hill.otherNames.forEach((name) => add(hill, name));
  });
  // A nickname gives way to a real name that matches as well.
  hills.forEach((hill) => hill.nicknames.forEach((name) => add(hill, name)));
  return entries;
}

const areaEntries = (areas: readonly Area[]): AreaEntry[] =>
  areas.flatMap((area) =>
    // So is each part of "Glen Coe and Glen Etive" or "Snowdonia (Eryri) North".
    [...namesOfArea(area), ...area.name.split(/, | and |: | \(|\)/).filter(Boolean)].map(
      (name) => ({
        name,
        place: area.country,
        area,
      }),
    ),
  );

function bestForEachHill(entries: readonly HillEntry[]): HillEntry[] {
  const seen = new Set<Hill>();
  return entries.filter(({ hill }) => !seen.has(hill) && seen.add(hill));
}

const distinctAreas = (entries: readonly AreaEntry[]): Area[] => [
  ...new Set(entries.map(({ area }) => area)),
];

const holdsWords = (name: string, keyWords: string): boolean =>
  ` ${withoutLittleWords(plainSpelling(name))} `.includes(` ${keyWords} `);

/** Equal matches keep the order of `hills` and `areas`. */
export function createSearch(
  hills: readonly Hill[],
  areas: readonly Area[],
): (text: string) => SearchResults {
  const hillFinder = createNameFinder(hillEntries(hills, areas));
  const areaFinder = createNameFinder(areaEntries(areas));

  return (text) => {
    const query = plainSpelling(text.replace(/\n/g, ' '));
    if (query === '') return { hills: [], areas: [], areasLead: false, isNear: false };
    const keyWords = withoutLittleWords(query);
    const seeksAreas = keyWords.length >= SHORTEST_AREA_QUERY;

    const foundHills = bestForEachHill(hillFinder.asTyped(query));
    const foundAreas = seeksAreas ? areaFinder.asTyped(query) : [];
    if (foundHills.length > 0 || foundAreas.length > 0) {
      const namedAreas = foundAreas.filter(({ name }) => holdsWords(name, keyWords));
      const areasLead =
        namedAreas.length > 0 && !foundHills.some(({ hill }) => holdsWords(hill.name, keyWords));
      const shownAreas = distinctAreas(areasLead ? namedAreas : foundAreas);
      return { hills: foundHills, areas: shownAreas, areasLead, isNear: false };
    }
    return {
      hills: bestForEachHill(hillFinder.nearly(query)).slice(0, MOST_NEAR_HILLS),
      areas: seeksAreas ? distinctAreas(areaFinder.nearly(query)) : [],
      areasLead: false,
      isNear: true,
    };
  };
}
