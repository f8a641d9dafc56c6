import type { StateStorage } from 'zustand/middleware';

const COOKIE_MAX_AGE_SEC = 365 * 24 * 60 * 60;

/** Cookies, because the app's own data is in localStorage, and a reinstall clears that. */
export const durableStorage: StateStorage = {
  getItem: (name) => new URLSearchParams(document.cookie.replaceAll('; ', '&')).get(name),
  setItem(name, value) {
    document.cookie = `${name}=${encodeURIComponent(value)}; path=/; max-age=${COOKIE_MAX_AGE_SEC}`;
  },
  removeItem(name) {
    document.cookie = `${name}=; path=/; max-age=0`;
  },
};
