import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@sevenish/core/common/text';
import { FORMAT_LABELS } from '@sevenish/core/tournaments/labels';
import { StyleSheet } from 'react-native';
import { useOpenTournamentScreen } from '../../../hooks/tournaments/useOpenTournamentScreen';
import { usePlanner } from '../../../hooks/tournaments/usePlanner';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { makeDraw } from '../../../services/tournamentService';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Footer } from '../../common/Footer';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { ScrollContent } from '../../common/ScrollContent';
import { SettingsRow } from '../../common/SettingsRow';
import { SliderField } from '../../common/SliderField';
import { formatCourtCount, formatEntrantCount, getEntrantsTitle } from '../tournamentTexts';
import { FormatCard } from './FormatCard';
import { FormatOptions } from './FormatOptions';

/** Compares the formats and makes the draw. While entries are open, it plans for any size of field. */
export const Planner = ({ tournament }) => {
    const { timetable, counts, maxEntrants } = tournament;
    const navigation = useNavigation();
    const openScreen = useOpenTournamentScreen(tournament);
    const { query, options, kind, chooseKind, changeOptions } = usePlanner(tournament);
    const draw = useTournamentMutation(tournament, makeDraw, {
        successMessage: 'The draw is made.',
        onSuccess: () => navigation.goBack(),
    });
    const canDraw = counts.checkedIn >= 2;
    const absentCount = counts.entered - counts.checkedIn;

    const renderPlans = ({ entrantCount, formats }) => (
        <>
            {canDraw ? null : (
                <SliderField
                    label={`${getEntrantsTitle(tournament)} expected`}
                    value={options.entrantCount ?? entrantCount}
                    min={2}
                    max={maxEntrants}
                    onChange={(value) => changeOptions({ entrantCount: value })}
                />
            )}
            <Column gap={12} role="radiogroup" aria-label="Format">
                {formats.map((format) => (
                    <FormatCard
                        key={format.kind}
                        tournament={tournament}
                        {...format}
                        isSelected={format.kind === kind}
                        onSelect={() => chooseKind(format.kind)}
                    >
                        <FormatOptions
                            plan={format.plan}
                            entrantCount={entrantCount}
                            options={options}
                            onChange={changeOptions}
                        />
                    </FormatCard>
                ))}
            </Column>
        </>
    );

    return (
        <Screen title="Choose a format">
            <ScrollContent>
                <Card style={styles.timetable}>
                    <SettingsRow
                        icon="calendar-outline"
                        title="Venues and hours"
                        description={`${formatCourtCount(timetable)} · ${formatCount(timetable.days.length, 'day')} · ${timetable.matchMinutes} min matches`}
                        onPress={() => openScreen('TournamentTimetable')}
                    />
                </Card>
                <QueryView query={query}>{renderPlans}</QueryView>
            </ScrollContent>
            <Footer>
                <AppText variant="caption" color={canDraw && absentCount > 0 ? 'caution' : 'quiet'} isCentered>
                    {canDraw
                        ? `${FORMAT_LABELS[kind]} for ${formatEntrantCount(tournament, counts.checkedIn)}`
                        : 'The draw follows check-in.'}
                    {canDraw && absentCount > 0 ? `. ${absentCount} not checked in.` : ''}
                </AppText>
                <Button
                    label="Make the draw"
                    icon="shuffle"
                    disabled={!canDraw || !query.data}
                    isBusy={draw.isPending}
                    onPress={() => draw.mutate({ ...options, kind })}
                />
            </Footer>
        </Screen>
    );
};

const styles = StyleSheet.create({
    timetable: { paddingVertical: 4 },
});
