import { capitalize } from '@sevenish/core/common/text';
import { formatDayTime } from '@sevenish/core/time/format';
import { formatCourt } from '@sevenish/core/tournaments/labels';
import { isUnplayed } from '@sevenish/core/tournaments/matches';
import { findVenue } from '@sevenish/core/tournaments/timetable';
import { useOpenTournamentScreen } from '../../../hooks/tournaments/useOpenTournamentScreen';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { FactTile } from '../../common/FactTile';
import { TileGrid } from '../../common/TileGrid';
import { MapPreview } from '../../map/MapPreview';
import { canManage } from '../tournamentRights';

export const MatchSlotCard = ({ tournament, match }) => {
    const { timetable, timeZone, hobbyName } = tournament;
    const openScreen = useOpenTournamentScreen(tournament);
    if (match.status === 'walkover' || match.court === null) {
        return null;
    }
    const venue = findVenue(timetable, match.venueId);
    return (
        <Card>
            <TileGrid>
                <FactTile icon="time" label="When" value={formatDayTime(match.startsAt, { timeZone })} />
                <FactTile icon="location" label="Where" value={capitalize(formatCourt(match, timetable))} />
            </TileGrid>
            {venue.point ? <MapPreview point={venue.point} hobbyName={hobbyName} height={120} /> : null}
            {canManage(tournament) && isUnplayed(match) ? (
                <Button
                    label="Move this match"
                    icon="swap-horizontal"
                    variant="tinted"
                    isCompact
                    onPress={() => openScreen('TournamentMove', { matchNumber: match.number })}
                />
            ) : null}
        </Card>
    );
};
