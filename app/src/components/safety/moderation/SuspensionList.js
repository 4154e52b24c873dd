import { REASON_LABELS } from '@sevenish/core/moderation/labels';
import { formatDay } from '@sevenish/core/time/format';
import { useApiList } from '../../../hooks/useApiList';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { UNCACHED_QUERY_OPTIONS } from '../../../services/queryCache';
import { endSuspension, MODERATION_PATHS, safetyQueries } from '../../../services/safetyService';
import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { EmptyState } from '../../common/EmptyState';
import { IconDisc } from '../../common/IconDisc';
import { NameText } from '../../common/NameText';
import { QueryList } from '../../common/QueryList';
import { Row } from '../../common/Row';

const REINSTATEMENT_EFFECTS = {
    member: 'They can use Sevenish and be seen again. If they have a business, reinstate it separately.',
    business: 'It can take payments and share documents again.',
};

export const SuspensionList = () => {
    const suspensionsQuery = useApiList(safetyQueries.suspensions, UNCACHED_QUERY_OPTIONS);
    const reinstatement = useApiMutation(endSuspension, {
        invalidates: MODERATION_PATHS,
        successMessage: 'Reinstated.',
    });

    const confirmReinstatement = (suspension) => {
        const question = {
            title: `Reinstate ${suspension.name}?`,
            message: REINSTATEMENT_EFFECTS[suspension.kind],
            confirmLabel: 'Reinstate',
        };
        reinstatement.confirmAndMutate(question, suspension);
    };

    const renderSuspension = (suspension) => {
        const { id, kind, name, reason, suspendedAt } = suspension;
        return (
            <Card>
                <Row gap={12}>
                    {kind === 'member' ? (
                        <Avatar person={{ id, displayName: name }} />
                    ) : (
                        <IconDisc icon="briefcase" size={44} />
                    )}
                    <Column gap={0} fills>
                        <NameText>{name}</NameText>
                        <AppText variant="small" color="quiet">
                            {REASON_LABELS[reason ?? 'other']}
                        </AppText>
                        <AppText variant="caption" color="quiet">
                            Suspended: {formatDay(suspendedAt)}
                        </AppText>
                    </Column>
                </Row>
                <Button
                    label={`Reinstate ${kind}`}
                    aria-label={`Reinstate ${kind} ${name}`}
                    variant="tinted"
                    isCompact
                    isBusy={reinstatement.isPending && reinstatement.variables.id === id}
                    onPress={() => confirmReinstatement(suspension)}
                />
            </Card>
        );
    };

    return (
        <QueryList
            query={suspensionsQuery}
            renderItem={renderSuspension}
            empty={
                <EmptyState
                    icon="people-outline"
                    title="Nobody is suspended"
                    message="Suspended members and businesses can be reinstated here."
                />
            }
        />
    );
};
