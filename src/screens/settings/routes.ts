import type { ScreenComponents } from '../../types/routes';

export const settingsDetailScreens: ScreenComponents = {};

export const settingsModalScreens: ScreenComponents = {};
