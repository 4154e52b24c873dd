import { formatCount } from '@sevenish/core/common/text';
import { formatDay } from '@sevenish/core/time/format';
import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';

const FOLDED_NOUNS_BY_KIND = { message: 'blocked message', line: 'earlier update' };

/** Draws a row from buildMessageRows that is not a message. */
export const TimelineNote = ({ row, onUnfold }) => {
    const styles = useStyles();
    switch (row.type) {
        case 'day':
            return (
                <View style={[styles.note, styles.divider]}>
                    <Tag label={formatDay(row.message.sentAt)} />
                </View>
            );
        case 'unread':
            return (
                <Row gap={12} style={[styles.note, styles.divider]}>
                    <View style={styles.rule} />
                    <AppText variant="caption" color="brandText" isBold>
                        New messages
                    </AppText>
                    <View style={styles.rule} />
                </Row>
            );
        case 'folded':
            return (
                <View style={styles.note}>
                    <Button
                        label={`Show ${formatCount(row.seqs.length, FOLDED_NOUNS_BY_KIND[row.kind])}`}
                        icon="eye-off-outline"
                        variant="plain"
                        color="quiet"
                        isCompact
                        onPress={() => onUnfold(row.seqs)}
                    />
                </View>
            );
        default:
            return (
                <View style={styles.note}>
                    <AppText variant="caption" color="quiet" isCentered style={styles.sentence}>
                        {row.message.body}
                    </AppText>
                </View>
            );
    }
};

const useStyles = createThemedStyles((colors) => ({
    note: { alignItems: 'center', paddingHorizontal: 24, paddingVertical: 6 },
    // The sentence is English even when it starts with a right-to-left name.
    sentence: { writingDirection: 'ltr' },
    divider: { paddingTop: 14 },
    rule: { flex: 1, height: 1, backgroundColor: colors.brand },
}));
