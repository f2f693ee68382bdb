import { Text } from './Text';

export function Wordmark() {
  return (
    <Text allowFontScaling={false} variant="title" aria-label="Lowtop">
      lowtop
      <Text allowFontScaling={false} variant="title" color="accent">
        .
      </Text>
    </Text>
  );
}
