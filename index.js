// Must be first: it defines crypto.getRandomValues, the source of keys and nonces.
import 'react-native-get-random-values';

import {API_URL} from '@env';
import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './js/App';
import {createServices} from './native/services';

const services = createServices({apiUrl: API_URL});

// Android delivers notification events to a process that has not rendered the app.
services.notifications.registerEventHandlers();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
