import { formatDay } from '@sevenish/core/time/format';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/common/Column';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { NameText } from '../../components/common/NameText';
import { QueryList } from '../../components/common/QueryList';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { useApiList } from '../../hooks/useApiList';
import { safetyQueries } from '../../services/safetyService';

export const PastContactsScreen = ({ navigation }) => {
    const contactsQuery = useApiList(safetyQueries.pastContacts);

    const renderContact = ({ id, person, wasBonded, endedAt }) => (
        <Card onPress={() => navigation.navigate('Report', { targetKind: 'user', targetId: id })}>
            <Row gap={12}>
                <Avatar person={person} />
                <Column gap={0} fills>
                    <NameText numberOfLines={1}>{person.displayName}</NameText>
                    <AppText variant="small" color="quiet">
                        {wasBonded ? 'Bond ended' : 'Request closed'}: {formatDay(endedAt)}
                    </AppText>
                </Column>
                <Icon name="chevron-forward" color="quiet" />
            </Row>
        </Card>
    );

    return (
        <Screen title="Past contacts">
            <QueryList
                query={contactsQuery}
                header={
                    <Banner
                        icon="flag-outline"
                        message="Choose who to report. Moderators can read a chat that has closed."
                    />
                }
                renderItem={renderContact}
                empty={
                    <EmptyState
                        icon="people-outline"
                        title="No past contacts"
                        message="To report someone else, open the menu on their profile."
                    />
                }
            />
        </Screen>
    );
};
