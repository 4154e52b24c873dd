import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Column } from '../common/Column';
import { IconDisc } from '../common/IconDisc';
import { NameText } from '../common/NameText';
import { Row } from '../common/Row';
import { TARGET_KIND_ICONS } from './reportIcons';

/** Shows what is being reported. `preview` is a targetPreviewSchema value. */
export const TargetPreview = ({ targetKind, preview }) => {
    const styles = useStyles();
    return (
        <Row gap={12} style={styles.preview}>
            {targetKind === 'user' ? (
                <Avatar person={preview.person} />
            ) : (
                <IconDisc icon={TARGET_KIND_ICONS[targetKind]} size={44} />
            )}
            <Column gap={0} fills>
                <NameText numberOfLines={2}>{preview.title}</NameText>
                {preview.excerpt ? (
                    <AppText variant="small" color="quiet" numberOfLines={3}>
                        {preview.excerpt}
                    </AppText>
                ) : null}
            </Column>
        </Row>
    );
};

const useStyles = createThemedStyles((colors) => ({
    preview: { padding: 12, borderRadius: 12, backgroundColor: colors.field },
}));
