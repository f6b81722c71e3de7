import { registerRootComponent } from 'expo';
import { launchApp } from './src/App';

registerRootComponent(launchApp().Root);
