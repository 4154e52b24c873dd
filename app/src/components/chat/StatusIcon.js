import { View } from 'react-native';
import { Icon } from '../common/Icon';

/** An icon that carries meaning by itself, so screen readers announce its `label`. */
export const StatusIcon = ({ name, label, color, size = 15 }) => (
    <View accessible role="img" aria-label={label}>
        <Icon name={name} size={size} color={color} />
    </View>
);
