import { registerRootComponent } from 'expo';
import { launchApp } from './src/App';
import { finishSignInPopup } from './src/platform/spotify/consentPage';

if (!finishSignInPopup()) registerRootComponent(launchApp().Root);
