import type { ScreenComponents } from '../../types/routes';

export const purgeModalScreens: ScreenComponents = {};
