import { findVenue } from '@sevenish/core/tournaments/timetable';
import { StyleSheet } from 'react-native';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Row } from '../../common/Row';
import { ScrollContent } from '../../common/ScrollContent';
import { Tag } from '../../common/Tag';
import { EntrantAvatar } from '../EntrantAvatar';
import { MatchPreviewList } from '../matches/MatchPreviewList';
import { canManageEntrant } from '../tournamentRights';
import { getEntrantTag } from '../tournamentTexts';
import { EntrantActionsCard } from './EntrantActionsCard';
import { TeamPlayersCard } from './TeamPlayersCard';

export const EntrantDetails = ({ tournament, entrant }) => {
    const { timetable, format, entrantKind } = tournament;
    const tag = getEntrantTag(entrant, tournament);
    return (
        <ScrollContent>
            <Card style={styles.hero}>
                <EntrantAvatar entrant={entrant} size={72} />
                <AppText role="heading" aria-level={2} variant="title" isCentered>
                    {entrant.name}
                </AppText>
                <Row wraps style={styles.tags}>
                    {entrant.status === 'waiting' ? null : (
                        <Tag icon="ribbon" label={`Seed ${entrant.seed}`} color="brandText" />
                    )}
                    {timetable.venues.length > 1 ? (
                        <Tag icon="location" label={findVenue(timetable, entrant.venueId).name} />
                    ) : null}
                    {tag ? <Tag {...tag} /> : null}
                </Row>
            </Card>
            {entrantKind === 'team' ? <TeamPlayersCard tournament={tournament} entrant={entrant} /> : null}
            {format && entrant.isCheckedIn ? (
                <MatchPreviewList tournament={tournament} title="Matches" filter={{ entrantId: entrant.id }} />
            ) : null}
            {canManageEntrant(tournament, entrant) ? (
                <EntrantActionsCard tournament={tournament} entrant={entrant} />
            ) : null}
        </ScrollContent>
    );
};

const styles = StyleSheet.create({
    hero: { alignItems: 'center' },
    tags: { justifyContent: 'center' },
});
