import { getInviteLeadIn } from '@sevenish/core/invites/inviteText';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { FactTile } from '../common/FactTile';
import { HobbyCover } from '../common/HobbyCover';
import { Section } from '../common/Section';
import { TileGrid } from '../common/TileGrid';

/** Shows what `invite` (invitePreviewSchema) is for. */
export const InviteSummary = ({ invite }) => (
    <Column gap={0}>
        <HobbyCover hobbyName={invite.hobbyName} />
        <Section>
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
                    <FactTile key={fact.label} maxLineCount={3} {...fact} />
                ))}
            </TileGrid>
        </Section>
    </Column>
);
