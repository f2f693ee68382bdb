import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** The shape of a `forwardRef` component, which react-native-web's `Text` and `TextInput` are. */
interface TextComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
}

function scaleTextStyle(props: TextProps, fontScale: number): TextProps['style'] {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || !fontSize) return props.style;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  return [
    props.style,
    { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}

/** Applies a phone's text size setting, which react-native-web ignores. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));

  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: scaleTextStyle(props, fontScale) }, ref);
  }
}
