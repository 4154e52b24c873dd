import { formatDay, formatTime } from '@sevenish/core/time/format';
import { StyleSheet } from 'react-native';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { IconDisc } from '../../common/IconDisc';
import { LOG_KIND_DETAILS } from './logKinds';

/** `startsDay` puts the entry's day above it as a heading. */
export const LogEntryCard = ({ entry, startsDay }) => {
    const { icon, color } = LOG_KIND_DETAILS[entry.targetKind];
    return (
        <Column>
            {startsDay ? (
                <AppText role="heading" aria-level={2} variant="small" color="quiet" isBold>
                    {formatDay(entry.at)}
                </AppText>
            ) : null}
            <Card style={styles.card}>
                <IconDisc icon={icon} color={color} />
                <Column gap={0} fills>
                    <AppText variant="small">{entry.text}</AppText>
                    <AppText variant="caption" color="quiet">
                        {formatTime(entry.at)}
                    </AppText>
                </Column>
            </Card>
        </Column>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: 12 },
});
