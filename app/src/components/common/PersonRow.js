import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Column } from './Column';
import { NameText } from './NameText';
import { Row } from './Row';
import { Touchable } from './Touchable';

/** A person's face and name, which open their profile unless `onPress` is given. `children` follow at the end. */
export const PersonRow = ({ person, subtitle, avatarSize = 44, onPress, children }) => {
    const openProfile = useOpenProfile();
    const identity = (
        <>
            <Avatar person={person} size={avatarSize} />
            <Column gap={0} fills>
                <NameText numberOfLines={1}>{person.displayName}</NameText>
                {subtitle ? (
                    <AppText variant="small" color="quiet" numberOfLines={2}>
                        {subtitle}
                    </AppText>
                ) : null}
            </Column>
        </>
    );
    return (
        <Row>
            {person.id || onPress ? (
                <Touchable onPress={onPress ?? (() => openProfile(person.id))} style={styles.identity}>
                    {identity}
                </Touchable>
            ) : (
                <View style={styles.identity}>{identity}</View>
            )}
            {children}
        </Row>
    );
};

const styles = StyleSheet.create({
    identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: MIN_TOUCH_SIZE },
});
