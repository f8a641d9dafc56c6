import { deleteItemAsync, getItem, setItem } from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

/** Synchronous storage apart from the app's own, so that clearing the app's data leaves it. */
export const durableStorage: StateStorage = { getItem, setItem, removeItem: deleteItemAsync };
