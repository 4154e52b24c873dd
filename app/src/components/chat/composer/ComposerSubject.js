import { getMessagePreview } from '@sevenish/core/chat/previews';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Row';

/** The message that the composer is replying to or editing. */
export const ComposerSubject = ({ title, message, cancelLabel, onCancel }) => {
    const styles = useStyles();
    return (
        <Row style={styles.subject}>
            <Column gap={0} fills>
                <AppText variant="caption" color="brandText" isBold numberOfLines={1}>
                    {title}
                </AppText>
                <AppText variant="small" color="quiet" numberOfLines={1}>
                    {getMessagePreview(message)}
                </AppText>
            </Column>
            <IconButton icon="close" label={cancelLabel} color="quiet" onPress={onCancel} />
        </Row>
    );
};

const useStyles = createThemedStyles((colors) => ({
    subject: { marginLeft: 8, marginRight: 4, paddingLeft: 10, borderLeftWidth: 3, borderColor: colors.brand },
}));
