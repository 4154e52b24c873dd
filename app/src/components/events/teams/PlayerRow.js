import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { Column } from '../../common/Column';
import { NameText } from '../../common/NameText';
import { Touchable } from '../../common/Touchable';
import { joinNames } from '../eventDisplay';

export const PlayerRow = ({ player: { person, guestNames }, onPress }) => (
    <Touchable onPress={onPress} style={styles.row}>
        <Avatar person={person} size={28} />
        <Column gap={0} fills>
            <NameText variant="small" numberOfLines={2} isBold={false}>
                {person.displayName}
            </NameText>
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
});
