import type { ScreenComponents } from '../../types/routes';
import { SavedPurgeFormScreen } from './saved/SavedPurgeFormScreen';
import { TopUrlsScreen } from './TopUrlsScreen';

export const purgeModalScreens: ScreenComponents = {
  SavedPurgeForm: SavedPurgeFormScreen,
  TopUrls: TopUrlsScreen,
};
