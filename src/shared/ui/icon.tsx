// Each icon is imported by its own path, since Metro would bundle the whole set from the index.
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Compass from 'lucide-react-native/icons/compass';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Map from 'lucide-react-native/icons/map';
import Menu from 'lucide-react-native/icons/menu';
import Minus from 'lucide-react-native/icons/minus';
import Mountain from 'lucide-react-native/icons/mountain';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTheme } from './appearance';
import type { Tone } from './text';
import { WarningSign } from './warning-sign';

const ICONS = {
  back: ArrowLeft,
  car: Car,
  check: Check,
  close: X,
  compass: Compass,
  copy: Copy,
  down: ChevronDown,
  drag: Menu,
  forecast: CloudSun,
  hazard: WarningSign,
  info: Info,
  list: List,
  locate: LocateFixed,
  map: Map,
  minus: Minus,
  more: Ellipsis,
  mountain: Mountain,
  next: ChevronRight,
  plus: Plus,
  refresh: RefreshCw,
  route: Route,
  search: Search,
  settings: SlidersHorizontal,
  star: Star,
};
export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  tone?: Tone;
  /** In place of a tone, on a swatch that has its own ink. */
  color?: string;
  size?: number;
  filled?: boolean;
}

export function Icon(props: Props): ReactElement {
  const theme = useTheme();
  const { name, tone = 'ink', size = 20, filled = false } = props;
  const color = props.color ?? theme[tone];
  const Glyph = ICONS[name];
  return <Glyph size={size} color={color} fill={filled ? color : 'none'} />;
}
