import type { ScreenComponents } from '../../types/routes';

export const dnsDetailScreens: ScreenComponents = {};

export const dnsModalScreens: ScreenComponents = {};
