/** What a terrain warning is about. "Hide technical" hides the hills of the technical kinds. */
export const TERRAIN_KINDS = {
  unavoidable: { technical: true, title: 'Technical terrain' },
  'usual-route': { technical: true, title: 'Technical terrain' },
  'some-routes': { technical: false, title: 'Hard ground on some routes' },
  'mist-or-snow': { technical: false, title: 'Serious in mist or snow' },
  river: { technical: false, title: 'River crossing' },
  access: { technical: false, title: 'Access' },
} as const;

export type TerrainKind = keyof typeof TERRAIN_KINDS;

export interface TerrainWarning {
  kind: TerrainKind;
  text: string;
}
