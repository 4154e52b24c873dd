import { isUnplayed } from '@sevenish/core/tournaments/matches';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useOpenTournamentScreen } from '../../../hooks/tournaments/useOpenTournamentScreen';
import { AppText } from '../../common/AppText';
import { Touchable } from '../../common/Touchable';
import { MatchSideRow } from '../matches/MatchSideRow';
import { getMatchDescription, getMatchTag } from '../matches/matchTexts';
import { formatStart } from '../tournamentTexts';
import { getNodePosition, NODE_HEIGHT, NODE_WIDTH } from './bracketGeometry';

function getCaption(match, tournament) {
    if (match.stage === 'third_place') {
        return match.label;
    }
    return isUnplayed(match) ? formatStart(match.startsAt, tournament) : getMatchTag(match)?.label;
}

export const BracketNode = ({ tournament, node, isHighlighted }) => {
    const styles = useStyles();
    const openScreen = useOpenTournamentScreen(tournament);
    const { match } = node;
    return (
        <Touchable
            aria-label={getMatchDescription(match, tournament)}
            onPress={() => openScreen('TournamentMatch', { matchNumber: match.number })}
            style={[styles.node, isHighlighted && styles.highlighted, getNodePosition(node)]}
        >
            <AppText variant="caption" color="quiet" numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {[`#${match.number}`, getCaption(match, tournament)].filter(Boolean).join(' · ')}
            </AppText>
            <MatchSideRow tournament={tournament} match={match} sideIndex={0} isCompact />
            <MatchSideRow tournament={tournament} match={match} sideIndex={1} isCompact />
        </Touchable>
    );
};

const useStyles = createThemedStyles((colors) => ({
    node: {
        position: 'absolute',
        width: NODE_WIDTH,
        height: NODE_HEIGHT,
        justifyContent: 'center',
        gap: 4,
        paddingHorizontal: 8,
        borderWidth: 1,
        borderRadius: 12,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
    highlighted: { borderWidth: 2, borderColor: colors.brand, boxShadow: colors.shadow },
}));
