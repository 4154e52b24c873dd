import { Image } from 'expo-image';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { IconDisc } from '../../common/IconDisc';
import { Row } from '../../common/Row';

/** The picked file that the next message will carry. */
export const ComposerFile = ({ file, onRemove }) => {
    const styles = useStyles();
    const isPhoto = file.type === 'image';
    return (
        <Row gap={12} style={styles.file}>
            {isPhoto ? (
                <Image source={file.uri} accessibilityLabel="" style={styles.thumbnail} />
            ) : (
                <IconDisc icon="document-text" />
            )}
            <AppText variant="small" isBold numberOfLines={1} style={styles.name}>
                {isPhoto ? 'Photo' : file.name}
            </AppText>
            <IconButton icon="close" label="Remove attachment" color="quiet" onPress={onRemove} />
        </Row>
    );
};

const useStyles = createThemedStyles((colors) => ({
    file: { padding: 8, paddingRight: 4, borderRadius: 12, backgroundColor: colors.bubble },
    thumbnail: { width: 56, height: 56, borderRadius: 8 },
    name: { flex: 1 },
}));
