import { SCORING_PRESETS } from '@sevenish/core/tournaments/scoring';
import { useOpenTournamentScreen } from '../../../hooks/tournaments/useOpenTournamentScreen';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { openCheckIn } from '../../../services/tournamentService';
import { Button } from '../../common/Button';
import { Column } from '../../common/Column';
import { SettingsRow } from '../../common/SettingsRow';
import { formatCourtCount, formatEntrantCount } from '../tournamentTexts';
import { StepText } from './StepText';

export const EntriesStep = ({ tournament }) => {
    const { counts, scoring, timetable, maxEntrants } = tournament;
    const openScreen = useOpenTournamentScreen(tournament);
    const open = useTournamentMutation(tournament, openCheckIn);
    const hasField = counts.entered >= 2;
    return (
        <>
            <StepText
                title={
                    counts.entered > 0
                        ? `${formatEntrantCount(tournament, counts.entered)} entered`
                        : 'Entries are open'
                }
                message="People enter from the event's page. For anyone who isn't in the app, paste their names."
            />
            {hasField ? (
                <Button
                    label="Start check-in"
                    icon="hand-left-outline"
                    isBusy={open.isPending}
                    onPress={() => open.mutate()}
                />
            ) : null}
            <Button
                label="Paste names"
                icon="clipboard-outline"
                variant={hasField ? 'tinted' : 'solid'}
                onPress={() => openScreen('TournamentPaste')}
            />
            <Column gap={0}>
                <SettingsRow
                    icon="person-add-outline"
                    title="Invite people"
                    description="In the app, by e-mail or by link"
                    onPress={() => openScreen('EventInvite')}
                />
                <SettingsRow
                    icon="options-outline"
                    title="Entries and scoring"
                    description={`Up to ${formatEntrantCount(tournament, maxEntrants)} · ${SCORING_PRESETS[scoring.preset].label}`}
                    onPress={() => openScreen('TournamentSettings')}
                />
                <SettingsRow
                    icon="git-network-outline"
                    title="Plan ahead"
                    description={`See what fits on ${formatCourtCount(timetable)}`}
                    onPress={() => openScreen('TournamentPlanner')}
                />
            </Column>
        </>
    );
};
