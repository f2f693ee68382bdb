import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Country, searchCountries } from '@/i18n/countries';
import { useLanguage } from '@/i18n/useLanguage';
import { spacing } from '@/theme/tokens';

import { EmptyState } from './EmptyState';
import { RadioRow } from './RadioRow';
import { SearchField } from './SearchField';
import { IsInSheetContext } from './sheetState';

interface CountryListProps {
  /** An ISO 3166 code. */
  value: string;
  onChange: (countryCode: string) => void;
}

/** A searchable list that fills its parent. The country selected at mount comes first. */
export function CountryList({ value, onChange }: CountryListProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [initialCode] = useState(value);
  const List = use(IsInSheetContext) ? BottomSheetFlatList<Country> : FlatList<Country>;

  return (
    <View style={styles.container}>
      <SearchField placeholder={t('country.search')} value={query} onChangeText={setQuery} />
      <List
        data={searchCountries(query, language, initialCode)}
        extraData={value}
        keyExtractor={(country: Country) => country.code}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        renderItem={({ item }: { item: Country }) => (
          <RadioRow
            label={item.name}
            detail={item.abbreviation}
            isSelected={item.code === value}
            onPress={() => onChange(item.code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="earth-outline"
            title={t('country.noMatch')}
            message={t('country.noMatchHint')}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm },
});
