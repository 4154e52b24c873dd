import { formatDayTime } from '@sevenish/core/time/format';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/common/Column';
import { IconDisc } from '../../components/common/IconDisc';
import { NameText } from '../../components/common/NameText';
import { QueryList } from '../../components/common/QueryList';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { useConfirmSignOut } from '../../hooks/accounts/useConfirmSignOut';
import { useApiList } from '../../hooks/useApiList';
import { useApiMutation } from '../../hooks/useApiMutation';
import { accountQueries, signOutDevice } from '../../services/accountService';

export const DevicesScreen = () => {
    const sessionsQuery = useApiList(accountQueries.sessions);
    const confirmSignOut = useConfirmSignOut();
    const remoteSignOut = useApiMutation(signOutDevice, {
        invalidates: [accountQueries.sessions.path],
        successMessage: 'That device is signed out.',
    });

    const renderSession = ({ id, deviceName, createdAt, isCurrent }) => {
        const name = deviceName || 'Unknown device';
        return (
            <Card>
                <Row gap={12}>
                    <IconDisc icon={name.includes('browser') ? 'laptop-outline' : 'phone-portrait-outline'} size={44} />
                    <Column gap={0} fills>
                        <NameText>{name}</NameText>
                        <AppText variant="small" color={isCurrent ? 'good' : 'quiet'}>
                            {isCurrent ? 'This device' : formatDayTime(createdAt)}
                        </AppText>
                    </Column>
                    <Button
                        label="Sign out"
                        aria-label={`Sign out ${isCurrent ? 'this device' : name}`}
                        variant="tinted"
                        isCompact
                        isBusy={remoteSignOut.isPending && remoteSignOut.variables === id}
                        onPress={isCurrent ? confirmSignOut : () => remoteSignOut.mutate(id)}
                    />
                </Row>
            </Card>
        );
    };

    return (
        <Screen title="Signed-in devices">
            <QueryList
                query={sessionsQuery}
                header={
                    <Banner
                        icon="key-outline"
                        message="Each device shows when it signed in. Sign out any that you don't recognise."
                    />
                }
                renderItem={renderSession}
            />
        </Screen>
    );
};
