import { formatCount } from '@sevenish/core/common/text';
import { FigureTile } from '../../common/FigureTile';
import { TileGrid } from '../../common/TileGrid';
import { formatCourtCount, formatMinutes, getEntrantsTitle } from '../tournamentTexts';

export const TournamentFigures = ({ tournament }) => {
    const { counts, format, timetable, maxEntrants } = tournament;
    const { venues, days, matchMinutes } = timetable;
    const venueText = venues.length > 1 ? `${venues.length} venues` : formatCourtCount(timetable);
    const placesText = counts.waiting > 0 ? `Full, ${counts.waiting} waiting` : `of ${maxEntrants} places`;
    return (
        <TileGrid>
            <FigureTile
                icon="people"
                label={getEntrantsTitle(tournament)}
                value={format ? counts.checkedIn : counts.entered}
                caption={format ? venueText : placesText}
            />
            {format ? (
                <FigureTile
                    icon="checkmark-done"
                    label="Played"
                    value={counts.played}
                    caption={
                        format.kind === 'swiss'
                            ? `Round ${counts.swissRounds} of ${format.roundCount}`
                            : `of ${formatCount(counts.played + counts.unplayed, 'match', 'matches')}`
                    }
                />
            ) : (
                <FigureTile
                    icon="timer"
                    label="A match"
                    value={formatMinutes(matchMinutes)}
                    caption={`${venueText}, ${formatCount(days.length, 'day')}`}
                />
            )}
        </TileGrid>
    );
};
