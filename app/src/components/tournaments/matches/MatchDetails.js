import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useScoreForm } from '../../../hooks/tournaments/useScoreForm';
import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Footer } from '../../common/Footer';
import { Row } from '../../common/Row';
import { ScrollContent } from '../../common/ScrollContent';
import { canScoreMatch, getReportingSideIndex } from '../tournamentRights';
import { CorrectionCard } from './CorrectionCard';
import { MatchHistoryCard } from './MatchHistoryCard';
import { MatchSlotCard } from './MatchSlotCard';
import { ReportsCard } from './ReportsCard';
import { Scoreboard } from './Scoreboard';
import { ScoreFields } from './ScoreFields';

export const MatchDetails = ({ tournament, match }) => {
    const navigation = useNavigation();
    const canScore = canScoreMatch(tournament, match);
    const reportingIndex = getReportingSideIndex(tournament, match);
    // A scorer enters many results in a row, so a save returns to the list.
    const form = useScoreForm(tournament, match, { onSaved: canScore ? () => navigation.goBack() : Keyboard.dismiss });
    const hasForm = form.isDirty || (match.status === 'ready' && (canScore || reportingIndex >= 0));
    return (
        <>
            <ScrollContent>
                <Scoreboard tournament={tournament} match={match}>
                    {hasForm ? <ScoreFields scoring={tournament.scoring} sides={match.sides} form={form} /> : null}
                </Scoreboard>
                {reportingIndex >= 0 && !match.sides.some((side) => side.report) ? (
                    <Banner message="After the match, report the score. It counts once the other side or a host confirms it." />
                ) : null}
                <ReportsCard tournament={tournament} match={match} reportingIndex={reportingIndex} form={form} />
                <MatchSlotCard tournament={tournament} match={match} />
                {canScore && !hasForm ? <CorrectionCard form={form} /> : null}
                <MatchHistoryCard tournament={tournament} match={match} />
            </ScrollContent>
            {hasForm || form.error ? (
                <Footer>
                    {form.error ? (
                        <AppText role="alert" variant="small" color="bad" isCentered>
                            {form.error}
                        </AppText>
                    ) : null}
                    {hasForm ? (
                        <Row>
                            {match.result ? (
                                <Button label="Cancel" variant="outlined" onPress={form.discardDraft} />
                            ) : null}
                            <Button
                                label={tournament.canScore ? 'Save result' : 'Report score'}
                                icon="checkmark"
                                fills
                                isBusy={form.isSaving}
                                onPress={form.sendDraft}
                            />
                        </Row>
                    ) : null}
                </Footer>
            ) : null}
        </>
    );
};
