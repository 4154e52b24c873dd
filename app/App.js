import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from './src/components/common/AppFrame';
import { CrashBoundary } from './src/components/common/CrashBoundary';
import { ConfirmProvider } from './src/contexts/ConfirmContext';
import { PlatformContext } from './src/contexts/PlatformContext';
import { QueryCacheProvider } from './src/contexts/QueryCacheProvider';
import { SessionProvider } from './src/contexts/SessionContext';
import { ThemeProvider } from './src/contexts/ThemeContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { setApiUrl } from './src/services/api';

/** Builds the root component. PlatformContext documents the parts that `platform` supplies. */
export function createApp(platform) {
    setApiUrl(platform.apiUrl);

    const App = () => (
        <PlatformContext value={platform}>
            <GestureHandlerRootView style={styles.root}>
                <SafeAreaProvider>
                    <KeyboardProvider>
                        <ThemeProvider>
                            <AppFrame>
                                <CrashBoundary crashReporter={platform.crashReporter}>
                                    <QueryCacheProvider>
                                        <SessionProvider>
                                            <ConfirmProvider>
                                                <RootNavigator />
                                            </ConfirmProvider>
                                        </SessionProvider>
                                    </QueryCacheProvider>
                                </CrashBoundary>
                            </AppFrame>
                        </ThemeProvider>
                    </KeyboardProvider>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </PlatformContext>
    );
    return App;
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
