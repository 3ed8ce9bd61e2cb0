// The sheet's own field throws on blur in a browser.
export { TextInput as default } from 'react-native';
