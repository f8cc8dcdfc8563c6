import './global.css';

import { registerRootComponent } from 'expo';

import { loadFonts } from '@/device/fonts';
import { holdSplash } from '@/device/splash';

import App from './app/App';

loadFonts();
holdSplash();
registerRootComponent(App);
