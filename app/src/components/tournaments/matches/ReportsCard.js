import { formatResult } from '@sevenish/core/tournaments/scoring';
import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { canScoreMatch } from '../tournamentRights';

function getStatusText(reportCount, isOwnReport) {
    if (reportCount === 2) {
        return "The two sides don't agree. A host or scorer decides.";
    }
    return isOwnReport
        ? 'Waiting for the other side or a host to confirm it.'
        : 'Confirm it, or enter the score as you have it.';
}

/** The scores that captains have reported. `reportingIndex` is the member's own side, or -1. */
export const ReportsCard = ({ tournament, match, reportingIndex, form }) => {
    const reportedSides = match.sides.filter((side) => side.report);
    if (reportedSides.length === 0) {
        return null;
    }
    const ownSide = match.sides[reportingIndex];
    const canConfirm = (side) => canScoreMatch(tournament, match) || (ownSide !== undefined && side !== ownSide);
    return (
        <Card>
            {reportedSides.map((side) => (
                <Row key={side.entrant.id} gap={12}>
                    <Column gap={0} fills>
                        <AppText variant="small" color="quiet">
                            {side.label} reported
                        </AppText>
                        <AppText variant="title">{formatResult(side.report, tournament.scoring)}</AppText>
                    </Column>
                    {canConfirm(side) ? (
                        <Button
                            label="Confirm"
                            aria-label={`Confirm ${formatResult(side.report, tournament.scoring)}`}
                            icon="checkmark"
                            isCompact
                            disabled={form.isSaving}
                            onPress={() => form.sendResult(side.report)}
                        />
                    ) : null}
                </Row>
            ))}
            <Banner
                color={reportedSides.length === 2 ? 'bad' : 'caution'}
                message={getStatusText(reportedSides.length, reportedSides[0] === ownSide)}
            />
        </Card>
    );
};
