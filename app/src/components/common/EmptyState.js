import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Column';
import { IconDisc } from './IconDisc';

/** `action` is the Button props of the next step. */
export const EmptyState = ({ icon, title, message, action }) => (
    <Column gap={16} style={styles.container}>
        <IconDisc icon={icon} size={100} />
        <Column style={styles.texts}>
            <AppText variant="subtitle" isCentered>
                {title}
            </AppText>
            {message ? (
                <AppText variant="small" color="quiet" isCentered>
                    {message}
                </AppText>
            ) : null}
        </Column>
        {action ? <Button {...action} /> : null}
    </Column>
);

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 24,
        paddingVertical: 40,
    },
    texts: { alignSelf: 'stretch' },
});
