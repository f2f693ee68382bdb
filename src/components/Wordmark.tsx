import { Text } from './Text';

export function Wordmark() {
  return (
    <Text variant="title" aria-label="Lowtop">
      lowtop
      <Text variant="title" color="accent">
        .
      </Text>
    </Text>
  );
}
