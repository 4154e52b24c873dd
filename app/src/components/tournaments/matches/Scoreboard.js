import { CHESS_COLOURS } from '@sevenish/core/tournaments/labels';
import { formatPoints, formatResult, getTotals } from '@sevenish/core/tournaments/scoring';
import { StyleSheet, View } from 'react-native';
import { useOpenTournamentScreen } from '../../../hooks/tournaments/useOpenTournamentScreen';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Row } from '../../common/Row';
import { Tag } from '../../common/Tag';
import { Touchable } from '../../common/Touchable';
import { EntrantAvatar } from '../EntrantAvatar';
import { getMatchTag } from './matchTexts';

/** Both sides of a match and its result. `children` follow inside the same card. */
export const Scoreboard = ({ tournament, match, children }) => {
    const { scoring } = tournament;
    const { result, sides, winnerId } = match;
    const openScreen = useOpenTournamentScreen(tournament);
    const tag = getMatchTag(match);
    const hasDetail = result && (scoring.preset === 'sets' || result.shootout || result.forfeit === 'both');

    const renderSide = (sideIndex) => {
        const { entrant, label } = sides[sideIndex];
        const Container = entrant ? Touchable : View;
        return (
            <Container onPress={() => openScreen('TournamentEntrant', { entrantId: entrant.id })} style={styles.side}>
                <EntrantAvatar entrant={entrant} size={56} />
                <View style={styles.name}>
                    <AppText variant="small" color={entrant ? 'text' : 'quiet'} isBold isCentered numberOfLines={3}>
                        {label}
                    </AppText>
                </View>
                {scoring.preset === 'chess' && match.status !== 'walkover' ? (
                    <AppText variant="caption" color="quiet">
                        {CHESS_COLOURS[sideIndex]}
                    </AppText>
                ) : null}
                {entrant && entrant.id === winnerId ? <Tag label="Winner" color="good" /> : null}
            </Container>
        );
    };

    return (
        <Card>
            <Row wraps style={styles.tags}>
                <Tag label={match.label} color="brandText" />
                {tag ? <Tag {...tag} /> : null}
            </Row>
            <Row gap={4} style={styles.sides}>
                {renderSide(0)}
                <AppText variant="display" color={result ? 'text' : 'quiet'} isCentered style={styles.score}>
                    {result ? getTotals(result, scoring).map(formatPoints).join('–') : 'v'}
                </AppText>
                {renderSide(1)}
            </Row>
            {hasDetail ? (
                <AppText color="quiet" isCentered>
                    {formatResult(result, scoring)}
                </AppText>
            ) : null}
            {children}
        </Card>
    );
};

const styles = StyleSheet.create({
    tags: { justifyContent: 'center' },
    sides: { alignItems: 'flex-start' },
    side: { flex: 1, alignItems: 'center', gap: 4 },
    // The name is below the score, so it can use part of that column's width.
    name: { alignSelf: 'stretch', marginHorizontal: -10 },
    score: { minWidth: 64, marginTop: 12 },
});
