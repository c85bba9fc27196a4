import type { FeatureCollection, Point } from 'geojson';
import type { StyleSpecification } from 'maplibre-gl';
import { FONTS, type Theme } from '@/shared/ui/theme';
import coastline from './coastline.generated.json';
import { type MapLabel, LABEL_FONT_SIZE, LABEL_HALO } from './labels';
import { CIRCLES } from './pins';

const NOTHING: FeatureCollection = { type: 'FeatureCollection', features: [] };

/** It names no tiles, sprites or glyphs, so the map asks the network for nothing. */
export const styleFor = (theme: Theme): StyleSpecification => ({
  version: 8,
  sources: {
    coast: { type: 'geojson', data: { type: 'MultiPolygon', coordinates: coastline } },
    pins: { type: 'geojson', data: NOTHING },
    labels: { type: 'geojson', data: NOTHING },
  },
  layers: [
    { id: 'land', type: 'fill', source: 'coast', paint: { 'fill-color': theme.map.land } },
    {
      id: 'coast',
      type: 'line',
      source: 'coast',
      paint: { 'line-color': theme.map.coast, 'line-width': 0.75 },
    },
    {
      id: 'pins',
      type: 'circle',
      source: 'pins',
      layout: { 'circle-sort-key': CIRCLES.sortKey },
      paint: { 'circle-color': CIRCLES.colour, 'circle-radius': CIRCLES.radius },
    },
    {
      id: 'labels',
      type: 'symbol',
      source: 'labels',
      layout: {
        'text-field': ['get', 'text'],
        'text-font': [FONTS.semibold],
        'text-size': LABEL_FONT_SIZE,
        'text-offset': ['get', 'offsetEm'],
        'text-max-width': 50,
        'text-padding': 0,
      },
      paint: {
        'text-color': ['get', 'colour'],
        'text-halo-color': theme.map.land,
        'text-halo-width': LABEL_HALO,
      },
    },
  ],
});

export const labelFeatures = (
  labels: readonly MapLabel[],
  theme: Theme,
): FeatureCollection<Point> => ({
  type: 'FeatureCollection',
  features: labels.map(({ text, tone, drop, lon, lat }) => ({
    type: 'Feature',
    properties: { text, colour: theme[tone], offsetEm: [0, drop / LABEL_FONT_SIZE] },
    geometry: { type: 'Point', coordinates: [lon, lat] },
  })),
});
