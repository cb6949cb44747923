import { createContext, useContext } from 'react';

/** The `adapters` and `config` props of App. */
export const PlatformContext = createContext(null);

export const useAdapters = () => useContext(PlatformContext).adapters;

export const useConfig = () => useContext(PlatformContext).config;
