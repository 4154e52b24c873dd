import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Row } from './Row';

/** Overlapping faces, then "+N" for the rest of `totalCount`. */
export const AvatarStack = ({ people, totalCount = people.length, maxShown = 4, size = 32 }) => {
    const styles = useStyles();
    const shownPeople = people.slice(0, maxShown);
    const hiddenCount = totalCount - shownPeople.length;
    return (
        <Row gap={0}>
            {shownPeople.map((person, index) => (
                <Avatar
                    key={person.id ?? index}
                    person={person}
                    size={size}
                    style={[styles.face, index > 0 && styles.overlapping]}
                />
            ))}
            {hiddenCount > 0 ? (
                <AppText variant="caption" color="quiet" isBold style={styles.count}>
                    +{hiddenCount}
                </AppText>
            ) : null}
        </Row>
    );
};

const useStyles = createThemedStyles((colors) => ({
    face: { borderWidth: 2, borderColor: colors.card },
    overlapping: { marginLeft: -4 },
    count: { marginLeft: 4 },
}));
