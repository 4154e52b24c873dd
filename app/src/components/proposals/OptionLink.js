import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { describeOption } from '../../utils/proposals/labels';
import { Touchable } from '../common/Touchable';
import { OptionHeadline } from './OptionHeadline';

/** An option's headline, followed by `children`, which opens its map, voters and actions. */
export const OptionLink = ({ proposalId, option, style, children }) => {
    const navigation = useNavigation();
    return (
        <Touchable
            aria-label={`Details: ${describeOption(option)}`}
            onPress={() => navigation.navigate('ProposalOption', { proposalId, optionId: option.id })}
            style={[styles.link, style]}
        >
            <OptionHeadline option={option} />
            {children}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    link: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: MIN_TOUCH_SIZE },
});
