import type { Hill, HillId } from '@/core/hills/hill';
import type { Band } from '@/core/score/bands';

export interface MapPin {
  hill: Hill;
  band: Band | 'none';
  hazard: boolean;
}

export interface HillMapProps {
  pins: readonly MapPin[];
  selectedId: HillId | null;
  onSelect(id: HillId | null): void;
  onVisibleHills(ids: HillId[]): void;
}
