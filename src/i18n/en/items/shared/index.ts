import { expiry } from './expiry';
import { pagedList } from './pagedList';
import { settingGroups } from './settingGroups';
import { valueLists } from './valueLists';

export const sharedItemNamespaces = { expiry, pagedList, settingGroups, valueLists };
