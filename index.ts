import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { PdfWebView } from './src/components/pdf/PdfWebView';
import { createDeviceServices } from './src/services/deviceServices';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }, createElement(PdfWebView)));
