import { formatDay } from '@sevenish/core/time/format';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { PersonRow } from '../../components/common/PersonRow';
import { QueryList } from '../../components/common/QueryList';
import { Screen } from '../../components/common/Screen';
import { useUnblock } from '../../hooks/people/useUnblock';
import { useApiList } from '../../hooks/useApiList';
import { peopleQueries } from '../../services/peopleService';

export const BlockListScreen = () => {
    const blocksQuery = useApiList(peopleQueries.blocks);
    const unblock = useUnblock();

    const renderPerson = (person) => (
        <Card>
            <PersonRow person={person} subtitle={`Blocked: ${formatDay(person.blockedAt)}`}>
                <Button
                    label="Unblock"
                    aria-label={`Unblock ${person.displayName}`}
                    variant="tinted"
                    isCompact
                    isBusy={unblock.isPending && unblock.variables === person.id}
                    onPress={() => unblock.mutate(person.id)}
                />
            </PersonRow>
        </Card>
    );

    return (
        <Screen title="Block list">
            <QueryList
                query={blocksQuery}
                header={
                    <Banner
                        icon="shield-checkmark-outline"
                        message="People you block can't find you, send you requests or message you privately. They aren't told."
                    />
                }
                renderItem={renderPerson}
                empty={
                    <EmptyState
                        icon="ban-outline"
                        title="You haven't blocked anyone"
                        message="To block someone, open the menu on their profile."
                    />
                }
            />
        </Screen>
    );
};
