import { useNavigation } from '@react-navigation/native';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Row';

export const EmptyAreaCard = ({ onEditFilters }) => {
    const navigation = useNavigation();
    return (
        <Card>
            <AppText isCentered>Nothing here yet. Widen the radius, or start something yourself.</AppText>
            <Row>
                <Button label="Change filters" isCompact fills onPress={onEditFilters} />
                <Button
                    label="Start a group"
                    variant="tinted"
                    isCompact
                    fills
                    onPress={() => navigation.navigate('CreateGroup')}
                />
            </Row>
        </Card>
    );
};
