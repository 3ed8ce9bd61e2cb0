import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Provider as StoreProvider } from 'jotai';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { RootSiblingParent } from 'react-native-root-siblings';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from './rules/i18n.js';
import Root from './src/Root.js';
import { store } from './src/state/store.js';
import { layout, paperTheme } from './src/styles/theme.js';

const App = () => (
  <GestureHandlerRootView style={layout.fill}>
    <StoreProvider store={store}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <PaperProvider theme={paperTheme}>
            <RootSiblingParent>
              <BottomSheetModalProvider>
                <Root />
              </BottomSheetModalProvider>
            </RootSiblingParent>
          </PaperProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </StoreProvider>
  </GestureHandlerRootView>
);

export default App;
