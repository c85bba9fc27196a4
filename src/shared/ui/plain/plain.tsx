/** A view and a text that only show things. The web draws these for far less than a full one. */

import type { ComponentType, ReactElement } from 'react';
import { Text, type TextProps, type TextStyle, View, type ViewProps } from 'react-native';

type BoxProps = Pick<ViewProps, 'children' | 'style' | 'testID'>;

export interface WordsProps extends Pick<
  TextProps,
  'children' | 'style' | 'testID' | 'numberOfLines' | 'selectable' | 'aria-hidden'
> {
  role?: 'heading' | 'alert';
  'aria-level'?: 1 | 2 | 3;
  'aria-live'?: 'polite';
}

export const Box: ComponentType<BoxProps> = View;

/** For `Text` alone, which scales it. A component here would add a hundred to every screen. */
export const drawWords = (look: TextStyle, props: WordsProps): ReactElement => (
  <Text allowFontScaling={false} {...props} style={[look, props.style]} />
);
