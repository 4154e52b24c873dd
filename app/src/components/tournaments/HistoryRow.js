import { isolateRightToLeft } from '@sevenish/core/common/text';
import { formatDayTime } from '@sevenish/core/time/format';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Column } from '../common/Column';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';

export const HistoryRow = ({ entry: { actor, text, at } }) => (
    <Row gap={12}>
        {actor ? <Avatar person={actor} size={36} /> : <IconDisc icon="time-outline" size={36} />}
        <Column gap={0} fills>
            <AppText variant="small">{text}</AppText>
            <AppText variant="caption" color="quiet">
                {actor ? `${isolateRightToLeft(actor.displayName)} · ${formatDayTime(at)}` : formatDayTime(at)}
            </AppText>
        </Column>
    </Row>
);
