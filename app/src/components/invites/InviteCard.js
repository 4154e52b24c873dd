import { getInviteLeadIn } from '@sevenish/core/invites/inviteText';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { FactTile } from '../common/FactTile';
import { HobbyCover } from '../common/HobbyCover';
import { TileGrid } from '../common/TileGrid';

/** The summary of what `invite` (invitePreviewSchema) is for. */
export const InviteCard = ({ invite }) => (
    <Card>
        <HobbyCover hobbyName={invite.hobbyName} height={140} style={styles.cover} />
        <Column gap={4}>
            <AppText variant="small" color="brandText" isBold>
                {getInviteLeadIn(invite)}
            </AppText>
            <AppText role="heading" aria-level={2} variant="display">
                {invite.title}
            </AppText>
        </Column>
        {invite.description ? <AppText color="quiet">{invite.description}</AppText> : null}
        <TileGrid>
            {invite.facts.map((fact) => (
                <FactTile key={fact.label} {...fact} />
            ))}
        </TileGrid>
    </Card>
);

const styles = StyleSheet.create({
    cover: { borderRadius: 12 },
});
