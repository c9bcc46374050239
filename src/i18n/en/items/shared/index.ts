import { pagedList } from './pagedList';
import { settingGroups } from './settingGroups';

export const sharedItemNamespaces = { pagedList, settingGroups };
