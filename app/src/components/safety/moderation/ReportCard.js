import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { OutcomeTags } from './OutcomeTags';
import { PartyRow } from './PartyRow';
import { ReportHeadline } from './ReportHeadline';

export const ReportCard = ({ report, onPress }) => (
    <Card onPress={onPress}>
        <ReportHeadline report={report} />
        {report.details ? (
            <AppText variant="small" numberOfLines={2}>
                “{report.details}”
            </AppText>
        ) : null}
        <PartyRow party={report.subject} subtitle={`Reported by ${report.reporter.displayName}`} avatarSize={32} />
        {report.closedAt ? <OutcomeTags actions={report.actions} /> : null}
    </Card>
);
