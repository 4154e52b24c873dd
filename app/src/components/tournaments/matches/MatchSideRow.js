import { StyleSheet } from 'react-native';
import { AppText } from '../../common/AppText';
import { NameText } from '../../common/NameText';
import { Row } from '../../common/Row';
import { EntrantAvatar } from '../EntrantAvatar';
import { formatSideScore } from './matchTexts';

// The bracket's boxes have a fixed height.
const COMPACT_TEXT_PROPS = { variant: 'small', maxFontSizeMultiplier: 1.15 };

export const MatchSideRow = ({ tournament, match, sideIndex, isCompact = false }) => {
    const { entrant, label } = match.sides[sideIndex];
    const isWinner = entrant !== null && entrant.id === match.winnerId;
    const isOwn = entrant !== null && entrant.id === tournament.myEntrant?.id;
    const color = entrant === null || (match.winnerId !== null && !isWinner) ? 'quiet' : 'text';
    const textProps = isCompact ? COMPACT_TEXT_PROPS : null;
    return (
        <Row gap={isCompact ? 4 : 8}>
            {isCompact ? null : <EntrantAvatar entrant={entrant} size={28} />}
            <NameText
                {...textProps}
                color={isOwn ? 'brandText' : color}
                isBold={isWinner || isOwn}
                numberOfLines={isCompact ? 1 : 2}
                style={styles.name}
            >
                {label}
            </NameText>
            <AppText {...textProps} color={color} isBold>
                {formatSideScore(match, sideIndex, tournament.scoring)}
            </AppText>
        </Row>
    );
};

const styles = StyleSheet.create({
    name: { flex: 1 },
});
