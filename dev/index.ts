import { registerRootComponent } from 'expo';

import { PreviewPage } from './browser/panel/PreviewPage';
import { startApp } from './browser/startApp';

const MAX_PHONE_WIDTH_PIXELS = 500;

// A wide window loads this same entry again in a phone-sized iframe, so that the app's window
// dimensions and modals are those of a phone.
if (window.innerWidth > MAX_PHONE_WIDTH_PIXELS) registerRootComponent(PreviewPage);
else void startApp();
