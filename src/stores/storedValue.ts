import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

/** Resolves with null when the entry is missing, unreadable, invalid or of another `version`. */
export async function readStoredValue<Value>(
  key: string,
  version: number,
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
): Promise<Value | null> {
  try {
    const json = await AsyncStorage.getItem(key);
    if (json === null) return null;
    const envelope = z.object({ version: z.literal(version), value: z.unknown() });
    return schema.parse(envelope.parse(JSON.parse(json)).value);
  } catch {
    return null;
  }
}

/** Resolves with false when the write fails, as it does on a full disk. */
export async function writeStoredValue(
  key: string,
  version: number,
  value: unknown,
): Promise<boolean> {
  try {
    await AsyncStorage.setItem(key, JSON.stringify({ version, value }));
    return true;
  } catch {
    return false;
  }
}

/** Resolves with false when the removal fails. */
export async function removeStoredValue(key: string): Promise<boolean> {
  try {
    await AsyncStorage.removeItem(key);
    return true;
  } catch {
    return false;
  }
}

export function clearStoredValues(): Promise<void> {
  return AsyncStorage.clear();
}
