import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Row';

/** A titled box around the fields of one item of a list. */
export const FieldGroup = ({ icon, title, onRemove, children }) => {
    const styles = useStyles();
    return (
        <Column role="group" aria-label={title} gap={12} style={styles.group}>
            <Row>
                <Icon name={icon} color="brand" />
                <AppText isBold style={styles.title}>
                    {title}
                </AppText>
                {onRemove ? (
                    <IconButton
                        icon="trash-outline"
                        color="bad"
                        label={`Remove ${title}`}
                        onPress={onRemove}
                        style={styles.removeButton}
                    />
                ) : null}
            </Row>
            {children}
        </Column>
    );
};

const useStyles = createThemedStyles((colors) => ({
    group: { padding: 12, borderWidth: 1, borderRadius: 16, borderColor: colors.outline },
    title: { flex: 1 },
    removeButton: { marginVertical: -10 },
}));
