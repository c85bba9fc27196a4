/** react-native-web gives every view and text a dozen hooks for touch and layout. These need none. */

import type { CSSProperties, HTMLAttributes } from 'react';
import { StyleSheet } from 'react-native';
import type * as Phone from './plain';
import './plain.css';

/** On the web, calling StyleSheet turns styles into what its own View gives the DOM. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

function look(baseClass: string, styles: unknown[]): HTMLAttributes<HTMLElement> {
  const [classes, style] = resolve(styles);
  return { className: `${baseClass} ${classes}`, style: style ?? undefined };
}

export const Box: typeof Phone.Box = ({ children, style, testID }) => (
  <div data-testid={testID} {...look('box', [style])}>
    {children}
  </div>
);

// All text is selectable on the web.
export const Words: typeof Phone.Words = ({
  style,
  testID,
  numberOfLines,
  selectable: _,
  ...props
}) => {
  const Tag = props.role === 'heading' ? (`h${props['aria-level'] ?? 1}` as const) : 'span';
  const shown = !numberOfLines
    ? look('words', [style])
    : numberOfLines === 1
      ? look('words one-line', [style])
      : look('words clamped', [style, { WebkitLineClamp: numberOfLines }]);
  return <Tag data-testid={testID} {...shown} {...props} />;
};
