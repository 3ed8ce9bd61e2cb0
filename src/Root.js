import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import Routes from './navigation/Routes.js';
import { phaseAtom } from './state/atoms/session.js';
import { startApp } from './state/startApp.js';
import { navigationTheme } from './styles/theme.js';

const Root = () => {
  const { t } = useTranslation();
  const phase = useAtomValue(phaseAtom);
  useEffect(() => startApp(), []);
  if (phase === 'starting') return null;

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ formatter: () => t('common.appName') }}>
      <StatusBar style="dark" />
      <Routes phase={phase} />
    </NavigationContainer>
  );
};

export default Root;
