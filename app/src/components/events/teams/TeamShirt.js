import { StyleSheet, View } from 'react-native';
import { TEAM_COLORS } from '../../../constants/theme';
import { Icon } from '../../common/Icon';

/** The outline keeps white and black shirts visible in both themes. */
export const TeamShirt = ({ color, size = 28 }) => (
    <View>
        <Icon name="shirt" size={size} color={TEAM_COLORS[color]} />
        <View style={StyleSheet.absoluteFill}>
            <Icon name="shirt-outline" size={size} color="text" />
        </View>
    </View>
);
