import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';

export const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps extends TextInputProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      variant="plain"
      label={t('clear')}
      onPress={() => props.onChangeText('')}
    />
  );

  return (
    <InputFrame
      role="searchbox"
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      leading={<Icon name="search" color="textSecondary" />}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
