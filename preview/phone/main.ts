import { AppRegistry, Dimensions } from 'react-native';
import App from '../../App';

// Long lists draw further rows when idle, which Chromium may never report.
const whenIdle = window.requestIdleCallback;
window.requestIdleCallback &&= work => whenIdle(work, { timeout: 100 });

// A browser has no font scale. The accessibility audit imitates one.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
});

AppRegistry.registerComponent('App', () => App);
AppRegistry.runApplication('App', { rootTag: document.getElementById('root') });
