import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '../constants/theme';
import { createThemedStyles } from '../contexts/ThemeContext';

const TabBarButtonContent = ({ name, icon, Badge, isSelected, onSelect }) => {
    const styles = useStyles();
    return (
        <Touchable role="tab" aria-selected={isSelected} onPress={() => onSelect(name)} style={styles.button}>
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={isSelected ? 'brand' : 'quiet'} />
            <AppText
                variant="caption"
                color={isSelected ? 'brandText' : 'quiet'}
                isBold={isSelected}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
                {name}
            </AppText>
            <View style={[styles.dot, isSelected && styles.selectedDot]} />
            {Badge ? <Badge style={styles.badge} /> : null}
        </Touchable>
    );
};

export const TabBarButton = memo(TabBarButtonContent);

const useStyles = createThemedStyles((colors) => ({
    button: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 4 },
    dot: { width: 4, height: 4, borderRadius: 2 },
    selectedDot: { backgroundColor: colors.brand },
    badge: { position: 'absolute', top: 2, left: '54%' },
}));
