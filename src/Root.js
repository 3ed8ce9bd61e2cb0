import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { Fragment, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import Routes from './navigation/Routes.js';
import { phaseAtom } from './state/atoms/session.js';
import { startApp } from './state/startApp.js';
import { navigationTheme } from './styles/theme.js';

const Root = () => {
  const { t } = useTranslation();
  const phase = useAtomValue(phaseAtom);
  useEffect(() => startApp(), []);
  if (phase === 'starting') return null;

  // The dispatch thread brings its own provider, and on Android two at once break each other.
  const Keyboard = phase === 'signedOut' ? KeyboardProvider : Fragment;
  return (
    <Keyboard>
      <NavigationContainer
        theme={navigationTheme}
        documentTitle={{ formatter: () => t('common.appName') }}>
        <StatusBar style="dark" />
        <Routes phase={phase} />
      </NavigationContainer>
    </Keyboard>
  );
};

export default Root;
