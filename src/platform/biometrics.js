import Constants from 'expo-constants';
import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform } from 'react-native';

// The secure store says why a prompt ended only in the words of its error. Android's code 5 is a
// prompt that the system took away.
const INTERRUPTED =
  /interaction is not allowed|not in the foreground|already in progress|hardware unavailable|code: 5\)/i;
const LOCKED_OUT = /lockout/i;

/** @returns {Promise<'available' | 'noHardware' | 'notEnrolled' | 'expoGo'>} */
export const checkBiometrics = async () => {
  if (Constants.executionEnvironment === 'storeClient') return 'expoGo';
  if (!(await LocalAuthentication.hasHardwareAsync())) return 'noHardware';
  const enrolled = await LocalAuthentication.isEnrolledAsync();
  return enrolled && SecureStore.canUseBiometricAuthentication() ? 'available' : 'notEnrolled';
};

/** Android prompts by itself when a guarded value is written; iOS has to be asked. */
export const confirmBeforeGuarding = async (promptMessage) => {
  if (Platform.OS === 'android') return true;
  const options = { promptMessage, disableDeviceFallback: true };
  return (await LocalAuthentication.authenticateAsync(options)).success;
};

/** @returns {'interrupted' | 'unusable' | 'failed'} why a guarded value could not be read */
export const explainPromptError = ({ message }) => {
  if (INTERRUPTED.test(message) || AppState.currentState === 'background') return 'interrupted';
  const usable = !LOCKED_OUT.test(message) && SecureStore.canUseBiometricAuthentication();
  return usable ? 'failed' : 'unusable';
};
