import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { DebugRoot } from './phone/DebugRoot';
import { createEnvironments } from './phone/environments';

const environments = createEnvironments();

function Root() {
  return <DebugRoot environments={environments} />;
}

AppRegistry.registerComponent(appName, () => Root);
