import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { usePendingLink } from '../contexts/PendingLinkContext';
import { usePlatform } from '../contexts/PlatformContext';
import { useTheme } from '../contexts/ThemeContext';
import { HomeTabs } from './HomeTabs';
import { createLinking } from './linking';
import { PendingLinkOpener } from './PendingLinkOpener';
import { PendingLinkRecorder } from './PendingLinkRecorder';

const Stack = createNativeStackNavigator();

const DOCUMENT_TITLE = { formatter: () => 'Sevenish' };

/** A navigation stack of `routes`, above the five tabs with `hasHome`. `companions` are mounted beside it. */
export const AppStack = ({ routes, companions = [], hasHome = false }) => {
    const { apiUrl, ChunkPreloader } = usePlatform();
    const { colors, isDark } = useTheme();
    const { isLaunchUrlHandled, markLaunchUrlHandled } = usePendingLink();
    const linking = useMemo(
        () => createLinking({ apiUrl, routes, hasHome, isLaunchUrlHandled }),
        [apiUrl, routes, hasHome, isLaunchUrlHandled],
    );
    return (
        <NavigationContainer
            linking={linking}
            theme={isDark ? DarkTheme : DefaultTheme}
            documentTitle={DOCUMENT_TITLE}
            onReady={markLaunchUrlHandled}
        >
            <BottomSheetModalProvider>
                <Stack.Navigator screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
                    {hasHome ? <Stack.Screen name="Home" component={HomeTabs} /> : null}
                    {routes.map(({ name, component }) => (
                        <Stack.Screen key={name} name={name} component={component} />
                    ))}
                </Stack.Navigator>
                {hasHome ? <PendingLinkOpener /> : <PendingLinkRecorder />}
                {ChunkPreloader ? <ChunkPreloader /> : null}
                {companions.map((Companion, index) => (
                    <Companion key={index} />
                ))}
            </BottomSheetModalProvider>
        </NavigationContainer>
    );
};
