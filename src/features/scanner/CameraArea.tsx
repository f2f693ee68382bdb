import { useNavigation } from '@react-navigation/native';
import { type BarcodeSettings, CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesContext';
import { createStyles } from '@/theme/createStyles';
import { dimensions, radius, spacing } from '@/theme/tokens';

import { CameraUnavailable } from './CameraUnavailable';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

// iOS reports UPC-A as `ean13` and Android as `upc_a`, so the reported type is ignored.
const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'upc_a'] };

interface CameraAreaProps {
  /** Whether the panel below shows a lookup, which then replaces the aiming hint. */
  hasLookup: boolean;
  onScan: (code: string) => void;
}

/** Mount it only while its screen is focused: a phone runs one camera preview at a time. */
export function CameraArea({ hasLookup, onScan }: CameraAreaProps) {
  const { t } = useTranslation(['scanner', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { system } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  const isScanning = permission === 'granted' && !hasMountError;

  return (
    <View style={styles.area}>
      <StatusBar style="light" />
      {isScanning && (
        <CameraView
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={BARCODE_SETTINGS}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={() => setHasMountError(true)}
          style={styles.camera}
          testID="camera"
        />
      )}
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton
          icon="close"
          variant="scrim"
          label={t('common:close')}
          onPress={navigation.goBack}
        />
        <View style={styles.title}>
          <Text variant="subtitle" role="heading" align="center" maxFontSizeMultiplier={1.15}>
            {t('title')}
          </Text>
        </View>
        {isScanning ? (
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            variant={isTorchOn ? 'accent' : 'scrim'}
            label={t(isTorchOn ? 'torchOff' : 'torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        ) : (
          <View style={styles.spacer} />
        )}
      </View>
      {isScanning && <Viewfinder hasHint={!hasLookup} />}
      {hasMountError && (
        <CameraUnavailable reason="mountError" onResolve={() => setHasMountError(false)} />
      )}
      {permission === 'undetermined' && (
        <CameraUnavailable reason="undetermined" onResolve={requestPermission} />
      )}
      {permission === 'denied' && (
        <CameraUnavailable reason="denied" onResolve={system.openSettings} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: { flex: 1 },
  // It extends under the rounded corners of the panel below.
  camera: { position: 'absolute', top: 0, right: 0, left: 0, bottom: -radius.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  title: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
  spacer: { width: dimensions.touchTarget },
}));
