import { useNavigation } from '@react-navigation/native';
import { Banner } from '../common/Banner';
import { describePayoutState } from './payoutStates';

/** Tells the owner why customers cannot pay online. It renders nothing for an active business. */
export const BusinessStatusBanner = ({ business }) => {
    const navigation = useNavigation();
    const { icon, color, message, canConnect, isActive } = describePayoutState(business);
    if (isActive) {
        return null;
    }
    const action = canConnect ? { label: 'Set up', onPress: () => navigation.navigate('BusinessSetup') } : null;
    return <Banner icon={icon} color={color} message={message} action={action} />;
};
