import { setUpFakeProvider } from '../../support/fakeProvider';
import { describeBotProtection } from './botProtection.suite';
import { describeSettingItems } from './settingItems.suite';
import { describeSettingUndo } from './settingUndo.suite';
import { describeUnderAttackMode } from './underAttackMode.suite';

const provider = setUpFakeProvider();

describeSettingItems(provider);
describeBotProtection(provider);
describeUnderAttackMode(provider);
describeSettingUndo(provider);
