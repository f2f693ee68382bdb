import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useApi } from '@/services/api/useApi';
import { useServices } from '@/services/ServicesContext';

import { lookUpBarcode, type LookupResult } from './lookUpBarcode';

export type LookupState = { type: 'idle' } | { type: 'pending' } | LookupResult;

const IDLE: LookupState = { type: 'idle' };

/** Looks up scanned and typed barcodes, and opens the product of a match. */
export function useBarcodeLookup() {
  const api = useApi();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const [state, setState] = useState<LookupState>(IDLE);
  // The camera reports a visible code many times a second, faster than state updates.
  const isLockedRef = useRef(false);
  const lastCodeRef = useRef<string | null>(null);

  const reset = useCallback(() => {
    isLockedRef.current = false;
    lastCodeRef.current = null;
    setState(IDLE);
  }, []);
  useFocusEffect(reset);

  const submitCode = async (code: string): Promise<LookupResult> => {
    isLockedRef.current = true;
    lastCodeRef.current = code;
    setState({ type: 'pending' });
    const result = await lookUpBarcode(api, code);
    if (!navigation.isFocused()) return result;

    setState(result);
    if (result.type === 'match') {
      const { productId, sizeKey, preview } = result;
      haptics.playSuccess();
      navigation.navigate('Product', { productId, sizeKey, preview, isScanned: true });
    } else {
      haptics.playError();
      isLockedRef.current = false;
    }
    return result;
  };

  /** Ignores the code whose result is on screen, and every code during a lookup. */
  const handleScan = (code: string) => {
    if (!isLockedRef.current && code !== lastCodeRef.current) void submitCode(code);
  };

  return { state, submitCode, handleScan, reset };
}
