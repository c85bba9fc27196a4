import type { ReactElement } from 'react';
import { Path, Svg } from './plain/plain-svg';

/** In a 24-point square, to match the other icons. */
const OUTLINE = 'M12 2.5 22.5 21h-21ZM12 9.5v4M12 17v.01';

/** One shape where the icon set's is three, since a winter screen holds a dozen of them. */
export function WarningSign({ size, color }: { size: number; color: string }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={OUTLINE}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
