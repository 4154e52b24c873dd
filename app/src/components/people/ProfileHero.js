import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Column } from '../common/Column';
import { HobbyCover } from '../common/HobbyCover';
import { NameText } from '../common/NameText';
import { Quote } from '../common/Quote';
import { Section } from '../common/Section';
import { FactsRow } from './FactsRow';

export const HERO_AVATAR_SIZE = 104;

/** The top of a profile: cover, `avatar`, name, `facts` (see FactsRow), bio and `children`. */
export const ProfileHero = ({ hobbyName, avatar, displayName, facts, bio, children }) => {
    const styles = useStyles();
    return (
        <View>
            <HobbyCover hobbyName={hobbyName} height={132} />
            <Section>
                <View style={styles.avatarRing}>{avatar}</View>
                <Column gap={4}>
                    <NameText role="heading" aria-level={2} variant="display" isBold={false}>
                        {displayName}
                    </NameText>
                    <FactsRow facts={facts} />
                </Column>
                {bio ? <Quote text={bio} /> : null}
                {children}
            </Section>
        </View>
    );
};

const useStyles = createThemedStyles((colors) => ({
    avatarRing: {
        alignSelf: 'flex-start',
        marginTop: -72,
        marginLeft: -4,
        marginBottom: -4,
        padding: 4,
        borderRadius: HERO_AVATAR_SIZE,
        backgroundColor: colors.card,
    },
}));
