import { networkSettings } from './networkSettings';

export const networkingNamespaces = { networkSettings };
