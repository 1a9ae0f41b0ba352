import { createContext, useContext } from 'react';

/** Holds the adapters that the entry point passes to App; src/platform/index.js lists them. */
export const PlatformContext = createContext(null);

export const usePlatform = () => useContext(PlatformContext);
