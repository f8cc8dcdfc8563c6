import './global.css';

import { registerRootComponent } from 'expo';

import { loadFonts } from '@/device/fonts';
import { keepDragsFromClicking } from '@/device/mouseDrags';
import { holdSplash } from '@/device/splash';

import App from './app/App';

loadFonts();
holdSplash();
keepDragsFromClicking();
registerRootComponent(App);
