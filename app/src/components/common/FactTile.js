import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';

export const FactTile = ({ icon, label, value, maxLineCount }) => {
    const styles = useStyles();
    return (
        <Row style={styles.tile}>
            <Icon name={icon} color="brand" />
            <Column gap={0} fills>
                <AppText variant="caption" color="quiet">
                    {label}
                </AppText>
                <AppText variant="small" isBold numberOfLines={maxLineCount}>
                    {value}
                </AppText>
            </Column>
        </Row>
    );
};

const useStyles = createThemedStyles((colors) => ({
    tile: { flexGrow: 1, padding: 12, borderRadius: 12, backgroundColor: colors.field },
}));
