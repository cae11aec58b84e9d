// iOS keeps the share sheet and the file picker above the app's own views, and JavaScript cannot close them.
export { FullWindowOverlay as default } from 'react-native-screens';
