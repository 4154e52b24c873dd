import { useNavigation } from '@react-navigation/native';
import { formatFreeTimes } from '@sevenish/core/accounts/freeTimes';
import { getBondState } from '@sevenish/core/people/bondState';
import { View } from 'react-native';
import { GUTTER, MIN_TOUCH_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { CountBadge } from '../common/CountBadge';
import { IconButton } from '../common/IconButton';
import { IconLine } from '../common/IconLine';
import { Row } from '../common/Row';
import { FactsRow } from './FactsRow';
import { HobbyTagRow } from './HobbyTagRow';

const STATUS_LINES = {
    incoming: { icon: 'hand-left-outline', text: 'Wants to bond', color: 'brandText' },
    outgoing: { icon: 'paper-plane-outline', text: 'Request sent' },
    bonded: { icon: 'people-outline', text: 'Bonded', color: 'brandText' },
};

/** A member (memberSchema) in Discover. The round button is the next step with them. */
export const PersonCard = ({ member, onRequestBond }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const openProfile = useOpenProfile();
    const { id, displayName, age, distanceLabel, sharedHobbies, sharedFreeTimes, bond } = member;
    const bondState = getBondState(bond);
    const sharedNames = sharedHobbies.map((hobby) => hobby.name).join(', ');

    const actionsByState = {
        none: {
            icon: 'person-add',
            label: `Send bond request to ${displayName}`,
            variant: 'gradient',
            onPress: () => onRequestBond(member),
        },
        incoming: {
            icon: 'mail-unread',
            label: `Answer ${displayName}`,
            variant: 'gradient',
            onPress: () => openProfile(id),
        },
        outgoing: {
            icon: 'hourglass-outline',
            label: `See your request to ${displayName}`,
            variant: 'tinted',
            color: 'quiet',
            onPress: () => openProfile(id),
        },
        bonded: {
            icon: 'chatbubble',
            label: `Message ${displayName}`,
            variant: 'tinted',
            onPress: () => navigation.navigate('Thread', { threadId: bond.threadId }),
        },
    };

    return (
        <View>
            <Card
                aria-label={`Open profile: ${displayName}, ${distanceLabel}, shares ${sharedNames}`}
                onPress={() => openProfile(id)}
            >
                <Row gap={12} style={styles.identity}>
                    <View>
                        <Avatar person={member} size={60} />
                        <CountBadge count={sharedHobbies.length} style={styles.sharedCount} />
                    </View>
                    <Column gap={2} fills>
                        <Row gap={6}>
                            <AppText variant="subtitle" numberOfLines={1} style={styles.name}>
                                {displayName}
                            </AppText>
                            {age === null ? null : <AppText color="quiet">{age}</AppText>}
                        </Row>
                        <FactsRow
                            facts={[{ icon: 'location-outline', text: distanceLabel }, STATUS_LINES[bondState]]}
                        />
                    </Column>
                </Row>
                <HobbyTagRow sharedHobbies={sharedHobbies} otherHobbies={member.otherHobbies} />
                {sharedFreeTimes.length > 0 ? (
                    <IconLine
                        icon="time-outline"
                        color="good"
                        text={`Both free: ${formatFreeTimes(sharedFreeTimes)}`}
                    />
                ) : null}
            </Card>
            <IconButton style={styles.action} {...actionsByState[bondState]} />
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    identity: { paddingRight: MIN_TOUCH_SIZE + 8 },
    sharedCount: {
        position: 'absolute',
        right: -4,
        bottom: -4,
        minWidth: 24,
        height: 24,
        borderWidth: 2,
        borderRadius: 12,
        borderColor: colors.card,
        // In the default pink it would read as a count of unread messages.
        backgroundColor: colors.good,
    },
    name: { flexShrink: 1 },
    action: { position: 'absolute', top: GUTTER + 8, right: GUTTER },
}));
