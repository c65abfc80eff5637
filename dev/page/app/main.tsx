import { AppRegistry } from 'react-native';
import { App } from '../../../App';
import { name } from '../../../app.json';
import { createServices } from '../../../src/adapters/services';
import { CameraView } from './CameraView';
import { PhoneRequest } from './PhoneRequest';
import { WebView } from './WebView';

window.XMLHttpRequest = PhoneRequest;

const parts = window.parent.desk.parts;
const services = { ...createServices({ ...parts, CameraView, WebView }), push: parts.push };

AppRegistry.registerComponent(name, () => () => <App services={services} />);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
