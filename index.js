import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createServices } from './src/adapters/services';
import { phoneParts } from './src/native/phoneParts';

const services = createServices(phoneParts);

AppRegistry.registerComponent(name, () => () => <App services={services} />);
