import { createContext } from 'react';
import { create } from 'zustand';

export const IsInSheetContext = createContext(false);

/** While a sheet is open, the screens behind it are hidden from screen readers. */
export const useOpenSheetCount = create<number>(() => 0);
