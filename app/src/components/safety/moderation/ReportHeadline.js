import { REASON_LABELS, TARGET_KIND_NOUNS } from '@sevenish/core/moderation/labels';
import { formatTimeAgo } from '@sevenish/core/time/format';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { IconDisc } from '../../common/IconDisc';
import { Row } from '../../common/Row';
import { Tag } from '../../common/Tag';
import { TARGET_KIND_ICONS } from '../reportIcons';

export const ReportHeadline = ({ report }) => {
    const isUrgent = report.reason === 'child_safety' && !report.closedAt;
    return (
        <Row gap={12}>
            <IconDisc icon={TARGET_KIND_ICONS[report.targetKind]} size={44} color={isUrgent ? 'bad' : 'brand'} />
            <Column gap={0} fills>
                <Row wraps>
                    <AppText isBold>{REASON_LABELS[report.reason]}</AppText>
                    {isUrgent ? <Tag icon="warning" label="Urgent" color="bad" /> : null}
                </Row>
                <AppText variant="small" color="quiet">
                    Reported {TARGET_KIND_NOUNS[report.targetKind]} · {formatTimeAgo(report.createdAt)}
                </AppText>
            </Column>
        </Row>
    );
};
