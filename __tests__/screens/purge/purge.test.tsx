import { setUpFakeProvider } from '../../support/fakeProvider';
import { describeEditor } from './editor.suite';
import { describeHistory } from './history.suite';
import { describeSending } from './sending.suite';

const provider = setUpFakeProvider();

describeEditor(provider);
describeSending(provider);
describeHistory(provider);
