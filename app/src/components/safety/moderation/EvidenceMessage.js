import { isolateRightToLeft } from '@sevenish/core/common/text';
import { formatDayTime } from '@sevenish/core/time/format';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { Tag } from '../../common/Tag';
import { EvidenceFile } from './EvidenceFile';

const VERSION_TAGS = {
    replaced: { icon: 'time', label: 'Before an edit', color: 'caution' },
    edited: { icon: 'pencil', label: 'Edited' },
    deleted: { icon: 'trash', label: 'Deleted', color: 'caution' },
};

/** One version of a message. `entry` is an evidenceSchema value. */
export const EvidenceMessage = ({ entry, isHighlighted = false }) => {
    const styles = useStyles();
    return (
        <Row style={styles.message}>
            <Avatar person={entry.author} size={32} />
            <Column gap={4} fills>
                <AppText variant="caption" color="quiet">
                    <AppText variant="caption" isBold>
                        {isolateRightToLeft(entry.author.displayName)}
                    </AppText>{' '}
                    · {formatDayTime(entry.sentAt)}
                </AppText>
                <Column style={[styles.bubble, isHighlighted && styles.highlighted]}>
                    {entry.text ? <AppText selectable>{entry.text}</AppText> : null}
                    {entry.file ? <EvidenceFile file={entry.file} /> : null}
                </Column>
                <Row wraps gap={6}>
                    {isHighlighted ? <Tag icon="flag" label="Reported" color="brandText" /> : null}
                    {entry.version ? <Tag {...VERSION_TAGS[entry.version]} /> : null}
                </Row>
            </Column>
        </Row>
    );
};

const useStyles = createThemedStyles((colors) => ({
    message: { alignItems: 'flex-start' },
    bubble: {
        paddingHorizontal: 12,
        paddingVertical: 10,
        borderRadius: 16,
        borderTopLeftRadius: 4,
        backgroundColor: colors.bubble,
    },
    highlighted: { borderWidth: 2, borderColor: colors.brand },
}));
