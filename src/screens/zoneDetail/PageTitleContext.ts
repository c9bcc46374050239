import { createContext } from 'react';

/** Whether Zone Detail draws its own large title, which then holds the DNS tab's main action. */
export const PageTitleContext = createContext(false);
