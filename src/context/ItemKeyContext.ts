import { createContext } from 'react';

/** The key of the workspace item whose screen is rendering. Its changes are logged under it. */
export const ItemKeyContext = createContext<string | undefined>(undefined);
