import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { Column } from '../../common/Column';
import { Touchable } from '../../common/Touchable';
import { joinNames } from '../eventDisplay';

export const PlayerRow = ({ player: { person, guestNames }, onPress }) => (
    <Touchable onPress={onPress} style={styles.row}>
        <Avatar person={person} size={28} />
        <Column gap={0} fills>
            <AppText variant="small" numberOfLines={2} style={styles.name}>
                {person.displayName}
            </AppText>
            {guestNames.length > 0 ? (
                <AppText variant="caption" color="quiet" numberOfLines={2}>
                    {`+ ${joinNames(guestNames)}`}
                </AppText>
            ) : null}
        </Column>
    </Touchable>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TOUCH_SIZE },
    name: { textAlign: 'left' },
});
