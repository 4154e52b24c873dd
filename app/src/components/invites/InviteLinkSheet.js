import { formatInviteCode } from '@sevenish/core/invites/codes';
import { formatDayTime } from '@sevenish/core/time/format';
import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../contexts/PlatformContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { QrCode } from './QrCode';

/** Shows `link` (inviteLinkSchema) as a QR code and as text, with Share and Copy. */
export const InviteLinkSheet = ({ link, targetTitle, ...sheetProps }) => {
    const sharing = useApiMutation(usePlatform().shareText);
    const copying = useApiMutation(setStringAsync, { successMessage: 'Link copied.' });
    const footer = (
        <Row>
            <Button
                label="Copy link"
                icon="copy-outline"
                variant="outlined"
                fills
                onPress={() => copying.mutate(link.url)}
            />
            <Button
                label="Share"
                icon="share-social"
                fills
                onPress={() => sharing.mutate(`Join ${targetTitle} on Sevenish: ${link.url}`)}
            />
        </Row>
    );
    return (
        <Sheet footer={footer} {...sheetProps}>
            <Column style={styles.content}>
                <QrCode text={link.url} label={`QR code for ${targetTitle}`} />
                <AppText variant="display" selectable style={styles.code}>
                    {formatInviteCode(link.code)}
                </AppText>
                <AppText variant="small" color="quiet" isCentered>
                    {link.expiresAt
                        ? `For one person, until ${formatDayTime(link.expiresAt)}`
                        : 'Works until you revoke it'}
                </AppText>
            </Column>
        </Sheet>
    );
};

const styles = StyleSheet.create({
    content: { alignItems: 'center' },
    code: { letterSpacing: 2 },
});
