import { Linking } from 'react-native';
import { usePlatform } from '../../contexts/PlatformContext';
import { useTournamentMutation } from '../../hooks/tournaments/useTournamentMutation';
import { changeSettings } from '../../services/tournamentService';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';

const SWITCH_OFF_QUESTION = {
    title: 'Switch the page off?',
    message: 'The link you shared stops working for good. Switching it on again makes a new one.',
    confirmLabel: 'Switch off',
};

export const PublicPageSheet = ({ tournament, isOpen, onClose }) => {
    const { publicUrl, isHost } = tournament;
    const { shareText } = usePlatform();
    const change = useTournamentMutation(tournament, changeSettings);
    return (
        <Sheet title="Public results page" isOpen={isOpen} onClose={onClose}>
            {isHost ? (
                <SwitchRow
                    icon="globe-outline"
                    title="Anyone with the link"
                    description="Spectators can follow and print the results without the app."
                    value={publicUrl !== null}
                    disabled={change.isPending}
                    onChange={(hasPublicPage) =>
                        change.confirmAndMutate(hasPublicPage ? null : SWITCH_OFF_QUESTION, { hasPublicPage })
                    }
                />
            ) : null}
            <Banner
                icon="shield-checkmark-outline"
                color="good"
                message="It shows names and scores only. An under-18 appears as a number, such as Player 7."
            />
            {publicUrl ? (
                <Row>
                    <Button
                        label="Open"
                        icon="open-outline"
                        variant="tinted"
                        onPress={() => Linking.openURL(publicUrl)}
                    />
                    <Button label="Share link" icon="share-outline" fills onPress={() => shareText(publicUrl)} />
                </Row>
            ) : null}
        </Sheet>
    );
};
