import { formatCount, isolateRightToLeft } from '@sevenish/core/common/text';
import { formatDayTime } from '@sevenish/core/time/format';
import { AppText } from '../../components/common/AppText';
import { QueryView } from '../../components/common/QueryView';
import { Quote } from '../../components/common/Quote';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { DecisionFooter } from '../../components/safety/moderation/DecisionFooter';
import { EvidenceSection } from '../../components/safety/moderation/EvidenceSection';
import { OutcomeTags } from '../../components/safety/moderation/OutcomeTags';
import { PartyRow } from '../../components/safety/moderation/PartyRow';
import { ReportHeadline } from '../../components/safety/moderation/ReportHeadline';
import { useApiQuery } from '../../hooks/useApiQuery';
import { UNCACHED_QUERY_OPTIONS } from '../../services/queryCache';
import { safetyQueries } from '../../services/safetyService';

const SUBJECT_ROLES = {
    user: 'Reported member',
    message: 'Wrote the message',
    group: 'Leads the group',
    event: 'Created the event',
    document: 'Shared the document',
};

function describeSubject({ targetKind, otherReportCount }) {
    const role = SUBJECT_ROLES[targetKind];
    return otherReportCount > 0 ? `${role} · ${formatCount(otherReportCount, 'other recent report')}` : role;
}

const renderReport = (report) => (
    <>
        <ScrollContent isFlush>
            <Section>
                <ReportHeadline report={report} />
                {report.details ? <Quote text={report.details} /> : null}
            </Section>
            {report.closedAt ? (
                <Section title="Decision">
                    <OutcomeTags actions={report.actions} />
                    <AppText variant="small" color="quiet">
                        {isolateRightToLeft(report.moderator.displayName)} · {formatDayTime(report.closedAt)}
                    </AppText>
                </Section>
            ) : null}
            <EvidenceSection report={report} />
            <Section title="People">
                <PartyRow party={report.subject} subtitle={describeSubject(report)} />
                <PartyRow party={report.reporter} subtitle="Sent the report" />
            </Section>
        </ScrollContent>
        {report.closedAt ? null : <DecisionFooter key={report.id} report={report} />}
    </>
);

export const ReviewReportScreen = ({ route }) => {
    const reportQuery = useApiQuery(safetyQueries.report(route.params.reportId), UNCACHED_QUERY_OPTIONS);
    return (
        <Screen title="Review report">
            <QueryView query={reportQuery}>{renderReport}</QueryView>
        </Screen>
    );
};
