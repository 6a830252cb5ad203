import { AppRegistry, Dimensions } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../../App';

// As on a phone, tabs in the background are not drawn and take no focus.
enableScreens();

// A browser has no font scale. The accessibility audit imitates one.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
});

AppRegistry.registerComponent('App', () => App);
AppRegistry.runApplication('App', { rootTag: document.getElementById('root') });
