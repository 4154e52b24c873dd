import { AppText } from '@sevenish/app/src/components/common/AppText';
import { Column } from '@sevenish/app/src/components/common/Column';
import { PersonRow } from '@sevenish/app/src/components/common/PersonRow';
import { QueryView } from '@sevenish/app/src/components/common/QueryView';
import { useSession } from '@sevenish/app/src/contexts/SessionContext';
import { useApiMutation } from '@sevenish/app/src/hooks/useApiMutation';
import { useApiQuery } from '@sevenish/app/src/hooks/useApiQuery';
import { api } from '@sevenish/app/src/services/api';

const signInAsDemoAccount = (key) => api.post(`/dev/accounts/${key}/sign-in`);

export const DemoAccountPicker = () => {
    const { startSession } = useSession();
    const accountsQuery = useApiQuery({ path: '/dev/accounts' });
    const signIn = useApiMutation(signInAsDemoAccount, { onSuccess: startSession });

    const renderAccount = ({ key, displayName, description }) => (
        <PersonRow
            key={key}
            person={{ id: key, displayName }}
            subtitle={description}
            onPress={() => signIn.mutate(key)}
        />
    );

    return (
        <Column gap={12}>
            <AppText variant="small" color="quiet" isBold>
                Or look around with a demo account
            </AppText>
            <QueryView query={accountsQuery}>{({ items }) => items.map(renderAccount)}</QueryView>
        </Column>
    );
};
