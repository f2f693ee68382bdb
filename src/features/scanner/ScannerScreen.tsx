import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '@/navigation/routes';
import { palettes } from '@/theme/colors';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { CameraArea } from './CameraArea';
import { LookupPanel } from './LookupPanel';
import { ManualEntrySheet } from './ManualEntrySheet';
import { useBarcodeLookup } from './useBarcodeLookup';

export function ScannerScreen({ navigation }: StackScreenProps<'Scanner'>) {
  const isFocused = useIsFocused();
  const lookup = useBarcodeLookup();
  const [isTyping, setIsTyping] = useState(false);

  const openSearch = (query: string) =>
    navigation.popTo('Tabs', { screen: 'Search', params: { query } });

  return (
    <View style={styles.screen}>
      <ThemeProvider name="dark">
        {isFocused && (
          <CameraArea
            hasLookup={lookup.state.type !== 'idle'}
            onScan={(code) => !isTyping && lookup.handleScan(code)}
          />
        )}
        <LookupPanel
          state={lookup.state}
          onTypeCode={() => setIsTyping(true)}
          onSearch={openSearch}
          onRetry={lookup.submitCode}
          onDismiss={lookup.reset}
        />
      </ThemeProvider>
      <ManualEntrySheet
        isOpen={isTyping}
        onClose={() => setIsTyping(false)}
        onSubmitBarcode={lookup.submitCode}
        onSubmitStyleCode={openSearch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', backgroundColor: palettes.dark.background },
});
