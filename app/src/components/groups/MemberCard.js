import { getRoleLabel } from '@sevenish/core/groups/labels';
import { hasPermission } from '@sevenish/core/groups/permissions';
import { formatTimeAgo } from '@sevenish/core/time/format';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconDisc } from '../common/IconDisc';
import { PersonRow } from '../common/PersonRow';
import { Quote } from '../common/Quote';
import { Row } from '../common/Row';

/** One person of a member list. `onOpenMenu` is absent when the viewer cannot manage them; `buttons` are Button props. */
export const MemberCard = ({ group, member, sinceLabel, buttons, onOpenMenu }) => {
    const { person, role, requestNote, since } = member;
    const isOrganiser = hasPermission(role, 'manageMembers');
    return (
        <Card style={styles.card}>
            <PersonRow
                person={person}
                avatarSize={48}
                subtitle={isOrganiser ? getRoleLabel(group.type, role) : `${sinceLabel} · ${formatTimeAgo(since)}`}
            >
                {isOrganiser ? <IconDisc icon={role === 'leader' ? 'star' : 'ribbon'} size={32} /> : null}
                {onOpenMenu ? (
                    <IconButton
                        icon="ellipsis-vertical"
                        color="quiet"
                        label={`Manage ${person.displayName}`}
                        onPress={onOpenMenu}
                    />
                ) : null}
            </PersonRow>
            {requestNote ? <Quote text={requestNote} /> : null}
            {buttons.length > 0 ? (
                <Row>
                    {buttons.map((button) => (
                        <Button key={button.label} isCompact fills {...button} />
                    ))}
                </Row>
            ) : null}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { padding: 12 },
});
