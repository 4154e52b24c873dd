import { View } from 'react-native';
import { createThemedStyles } from '../contexts/ThemeContext';
import { TAB_ROUTES } from './routes';
import { TabBarButton } from './TabBarButton';

export const TabBar = ({ state, navigation, insets }) => {
    const styles = useStyles();
    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {TAB_ROUTES.map(({ name, icon, Badge }, index) => (
                <TabBarButton
                    key={name}
                    name={name}
                    icon={icon}
                    Badge={Badge}
                    isSelected={state.index === index}
                    onSelect={navigation.navigate}
                />
            ))}
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
}));
