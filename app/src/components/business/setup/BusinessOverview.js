import { useNavigation } from '@react-navigation/native';
import { findCountry } from '@sevenish/core/business/countries';
import { StyleSheet } from 'react-native';
import { useSelectedItem } from '../../../hooks/useSelectedItem';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { HobbyCover } from '../../common/HobbyCover';
import { Icon } from '../../common/Icon';
import { NameText } from '../../common/NameText';
import { Row } from '../../common/Row';
import { ScrollContent } from '../../common/ScrollContent';
import { HeroCard } from '../HeroCard';
import { ClosedGroupSheet } from './ClosedGroupSheet';
import { PayoutCard } from './PayoutCard';

export const BusinessOverview = ({ business }) => {
    const navigation = useNavigation();
    const selection = useSelectedItem();

    const openGroup = (group) =>
        group.closedAt ? selection.select(group) : navigation.navigate('BusinessDashboard', { groupId: group.id });

    const renderGroup = (group) => (
        <Card key={group.id} onPress={() => openGroup(group)}>
            <Row gap={12}>
                <HobbyCover hobbyName={group.hobbyName} height={56} style={styles.cover} />
                <Column gap={0} fills>
                    <NameText numberOfLines={2}>{group.name}</NameText>
                    <AppText variant="small" color="quiet">
                        {group.closedAt ? 'Closed · Export records' : 'Open the dashboard'}
                    </AppText>
                </Column>
                <Icon name="chevron-forward" color="quiet" />
            </Row>
        </Card>
    );

    return (
        <ScrollContent>
            <HeroCard
                icon="briefcase"
                label={business.category}
                value={business.name}
                caption={findCountry(business.country).name}
            />
            <PayoutCard business={business} />
            <AppText role="heading" aria-level={2} variant="subtitle">
                Business groups
            </AppText>
            {business.groups.map(renderGroup)}
            {business.groups.length === 0 ? (
                <AppText variant="small" color="quiet">
                    Customers join a business group. Each one has its own chat, events and dashboard.
                </AppText>
            ) : null}
            {business.status === 'suspended' ? null : (
                <Button
                    label="New business group"
                    icon="add"
                    variant={business.status === 'active' && business.groups.length === 0 ? 'solid' : 'outlined'}
                    onPress={() => navigation.navigate('CreateGroup', { type: 'business' })}
                />
            )}
            {selection.item ? (
                <ClosedGroupSheet group={selection.item} isOpen={selection.isOpen} onClose={selection.close} />
            ) : null}
        </ScrollContent>
    );
};

const styles = StyleSheet.create({
    cover: { width: 56, borderRadius: 12 },
});
