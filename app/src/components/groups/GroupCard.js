import { useNavigation } from '@react-navigation/native';
import { ADULT_AGE, MAX_AGE } from '@sevenish/core/accounts/age';
import { formatCount, isolateRightToLeft } from '@sevenish/core/common/text';
import { formatAgeRange } from '@sevenish/core/groups/ageRange';
import { StyleSheet } from 'react-native';
import { useMe } from '../../contexts/MeContext';
import { AppText } from '../common/AppText';
import { AvatarStack } from '../common/AvatarStack';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { HobbyCover } from '../common/HobbyCover';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { GroupTags } from './GroupTags';

const COVER_SIZE = 84;

export const GroupCard = ({ group }) => {
    const navigation = useNavigation();
    const me = useMe();
    const isAgeRangeNotable = !group.role && (me.isMinor || group.minAge > ADULT_AGE || group.maxAge < MAX_AGE);
    return (
        <Card onPress={() => navigation.navigate('Group', { groupId: group.id })}>
            <Row gap={12}>
                <HobbyCover
                    hobbyName={group.hobby.name}
                    photoUrl={group.coverUrl}
                    height={COVER_SIZE}
                    style={styles.cover}
                />
                <Column gap={4} fills>
                    <AppText variant="subtitle" numberOfLines={2}>
                        {group.name}
                    </AppText>
                    <AppText variant="small" color="quiet" numberOfLines={1}>
                        {group.distanceLabel} · {isolateRightToLeft(group.areaLabel)}
                    </AppText>
                    <Row wraps>
                        {group.previewMembers.length > 0 ? (
                            <AvatarStack people={group.previewMembers.slice(0, 3)} />
                        ) : (
                            <Icon name="people" size={18} color="quiet" />
                        )}
                        <AppText variant="caption" color="quiet" isBold>
                            {formatCount(group.memberCount, 'member')}
                        </AppText>
                    </Row>
                </Column>
            </Row>
            {group.description && !group.role ? (
                <AppText variant="small" numberOfLines={2}>
                    {group.description}
                </AppText>
            ) : null}
            <GroupTags group={group} showsRequestCount>
                {isAgeRangeNotable ? <Tag label={`Ages ${formatAgeRange(group)}`} /> : null}
            </GroupTags>
        </Card>
    );
};

const styles = StyleSheet.create({
    cover: { width: COVER_SIZE, borderRadius: 12 },
});
