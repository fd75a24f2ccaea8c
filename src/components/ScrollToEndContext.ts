import { createContext } from 'react';

/** Scrolls the enclosing sheet or screen to its end. */
export const ScrollToEndContext = createContext<() => void>(() => undefined);
