import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';
import { Gradient } from '../common/Gradient';
import { HobbyIcon } from '../common/HobbyIcon';
import { Row } from '../common/Row';

const FEATURED_HOBBIES = ['Tennis', 'Chess', 'Football', 'Guitar', 'Hiking'];

export const WelcomeHero = ({ showsHobbies }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <Gradient style={[styles.hero, { paddingTop: insets.top + 40 }]}>
            <BrandMark />
            <AppText role="heading" variant="display" color="onGradient" style={styles.wordmark}>
                Sevenish
            </AppText>
            <AppText color="onGradient" isCentered>
                Find someone nearby who loves what you do. Meet around seven.
            </AppText>
            {showsHobbies ? (
                <Row style={styles.hobbies}>
                    {FEATURED_HOBBIES.map((hobbyName) => (
                        <View key={hobbyName} style={styles.disc}>
                            <HobbyIcon hobbyName={hobbyName} size={22} color="onGradient" />
                        </View>
                    ))}
                </Row>
            ) : null}
        </Gradient>
    );
};

const useStyles = createThemedStyles((colors) => ({
    hero: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 32,
        paddingBottom: 40,
    },
    wordmark: { fontSize: 36, lineHeight: 44 },
    hobbies: { marginTop: 16 },
    disc: { padding: 10, borderRadius: 22, backgroundColor: colors.onGradientTint },
}));
