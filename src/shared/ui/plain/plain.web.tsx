/** react-native-web gives every view and text a dozen hooks for touch and layout. These need none. */

import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import type * as Phone from './plain';
import './plain.css';

/** On the web, calling StyleSheet turns styles into what its own View gives the DOM. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

export const Box: typeof Phone.Box = ({ children, style, testID }) => {
  const [classes, inline] = resolve([style]);
  return (
    <div data-testid={testID} className={`box ${classes}`} style={inline ?? undefined}>
      {children}
    </div>
  );
};

// All text is selectable on the web.
export const drawWords: typeof Phone.drawWords = (look, props) => {
  const { role, style, numberOfLines = 0 } = props;
  const Tag = role === 'heading' ? (`h${props['aria-level'] ?? 1}` as const) : 'span';
  const clamp = numberOfLines > 1 && { WebkitLineClamp: numberOfLines };
  const kind = clamp ? 'words clamped' : numberOfLines === 1 ? 'words one-line' : 'words';
  const [classes, inline] = resolve([look, style, clamp]);
  return (
    <Tag
      data-testid={props.testID}
      role={role}
      aria-level={props['aria-level']}
      aria-hidden={props['aria-hidden']}
      aria-live={props['aria-live']}
      className={`${kind} ${classes}`}
      style={inline ?? undefined}
    >
      {props.children}
    </Tag>
  );
};
