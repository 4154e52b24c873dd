import { StyleSheet } from 'react-native';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { NameText } from './NameText';
import { Touchable } from './Touchable';

export const PersonCheckbox = ({ person, isSelected, onPress }) => (
    <Touchable
        role="checkbox"
        aria-label={person.displayName}
        aria-checked={isSelected}
        onPress={onPress}
        style={styles.row}
    >
        <Avatar person={person} size={40} />
        <NameText numberOfLines={1} style={styles.name}>
            {person.displayName}
        </NameText>
        <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? 'brand' : 'quiet'}
        />
    </Touchable>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52 },
    name: { flex: 1 },
});
