import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../contexts/ThemeContext';
import { Header } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { Slot } from './Slot';

/** The frame of a screen: Header (which gets the other props), offline banner and bottom safe area. */
export const Screen = ({ background = 'page', children, ...headerProps }) => {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    const paddingBottom = isAboveTabBar ? 0 : insets.bottom;
    return (
        <View style={[styles.filling, { backgroundColor: colors[background], paddingBottom }]}>
            <Header {...headerProps} />
            <OfflineBanner />
            <Slot name="screen.banners" />
            <View style={styles.filling}>{children}</View>
        </View>
    );
};

const styles = StyleSheet.create({
    filling: { flex: 1 },
});
