import { CATALOGUE_VERSION } from '@/core/hills/catalogue';

interface Credit {
  title: string;
  text: string;
  links: Record<string, string>;
}

const CC_BY = { 'Licence: CC BY 4.0': 'https://creativecommons.org/licenses/by/4.0/' };

export const CREDITS: Credit[] = [
  {
    title: 'Hills',
    text: `The Database of British and Irish Hills v${CATALOGUE_VERSION}, filtered to the UK hills of seven lists. Areas, nicknames and terrain warnings are our own. They are model-labelled and incomplete, and no mountain professional has reviewed them.`,
    links: { 'The hill database': 'https://www.hill-bagging.co.uk/dobih', ...CC_BY },
  },
  {
    title: 'Forecasts',
    text: 'Weather data by Open-Meteo.com, from version 1 of its forecast API. We adjust it to summit height and work out the scores, hazards and summaries.',
    links: { 'Open-Meteo': 'https://open-meteo.com/', ...CC_BY },
  },
  {
    title: 'Weather models',
    text: "Open-Meteo's UK forecasts come mainly from the Met Office's UKV and global models, with ECMWF's and MET Norway's beyond their reach.",
    links: {
      'Met Office data licence: CC BY-SA 4.0': 'https://creativecommons.org/licenses/by-sa/4.0/',
    },
  },
  {
    title: 'Car parks',
    text: '© OpenStreetMap contributors. Some pairings of car park and hill are model-labelled, and some are only the nearest. Check that you may park there.',
    links: { 'Licence: ODbL 1.0': 'https://www.openstreetmap.org/copyright' },
  },
  {
    title: 'Map',
    text: 'The coastline is from Natural Earth 4.1 (public domain). The web map is drawn by MapLibre GL JS 6 (BSD 3-Clause). Where a phone shows map tiles, they are © Mapbox and © OpenStreetMap, drawn by the Mapbox Maps SDK 11.',
    links: {
      'Natural Earth': 'https://www.naturalearthdata.com/',
      'Mapbox maps': 'https://www.mapbox.com/about/maps/',
    },
  },
  {
    title: 'Links, type and icons',
    text: 'Walkhighlands, Walking Britain, WalkLakes, The Reluctant Explorers, Eryri National Park, the National Trust, Hill Bagging, OS Maps, OpenTopoMap, MWIS and the Scottish Avalanche Information Service are not affiliated with this app. The typeface is Cabin (SIL Open Font License 1.1), and the icons are from Lucide (ISC).',
    links: {},
  },
];
