import { formatCount } from '@sevenish/core/common/text';
import { findVenue } from '@sevenish/core/tournaments/timetable';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useOpenTournamentScreen } from '../../../hooks/tournaments/useOpenTournamentScreen';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Icon } from '../../common/Icon';
import { NameText } from '../../common/NameText';
import { Touchable } from '../../common/Touchable';
import { EntrantAvatar } from '../EntrantAvatar';
import { canChangeCheckIn } from '../tournamentRights';
import { getEntrantTag } from '../tournamentTexts';

export const EntrantRow = ({ tournament, entrant, onChangeCheckIn }) => {
    const { timetable, entrantKind, myEntrant } = tournament;
    const openScreen = useOpenTournamentScreen(tournament);
    const hasCheckbox = canChangeCheckIn(tournament, entrant);
    const tag = hasCheckbox && !tournament.format ? null : getEntrantTag(entrant, tournament);
    const details = [
        entrantKind === 'team' && entrant.playerCount > 0 && formatCount(entrant.playerCount, 'player'),
        timetable.venues.length > 1 && findVenue(timetable, entrant.venueId).name,
    ].filter(Boolean);
    return (
        <Card style={styles.card}>
            <Touchable
                onPress={() => openScreen('TournamentEntrant', { entrantId: entrant.id })}
                style={styles.identity}
            >
                <AppText variant="small" color="quiet" isBold isCentered style={styles.seed}>
                    {entrant.status === 'waiting' ? '–' : entrant.seed}
                </AppText>
                <EntrantAvatar entrant={entrant} />
                <Column gap={0} fills>
                    <NameText color={entrant.id === myEntrant?.id ? 'brandText' : 'text'} numberOfLines={2}>
                        {entrant.name}
                    </NameText>
                    {details.length > 0 ? (
                        <AppText variant="caption" color="quiet" numberOfLines={1}>
                            {details.join(' · ')}
                        </AppText>
                    ) : null}
                    {tag ? (
                        <AppText variant="caption" color={tag.color} isBold>
                            {tag.label}
                        </AppText>
                    ) : null}
                </Column>
            </Touchable>
            {hasCheckbox ? (
                <Touchable
                    role="checkbox"
                    aria-label={`Check in ${entrant.name}`}
                    aria-checked={entrant.isCheckedIn}
                    onPress={() => onChangeCheckIn(!entrant.isCheckedIn)}
                    style={styles.checkbox}
                >
                    <Icon
                        name={entrant.isCheckedIn ? 'checkmark-circle' : 'ellipse-outline'}
                        size={30}
                        color={entrant.isCheckedIn ? 'good' : 'quiet'}
                    />
                </Touchable>
            ) : null}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 8 },
    identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TOUCH_SIZE },
    seed: { minWidth: 28 },
    checkbox: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
