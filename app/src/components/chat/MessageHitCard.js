import { useNavigation } from '@react-navigation/native';
import { getPlainText } from '@sevenish/core/chat/mentions';
import { getMessagePreview } from '@sevenish/core/chat/previews';
import { StyleSheet } from 'react-native';
import { formatActivityTime } from '../../utils/chat/labels';
import { getExcerptWords } from '../../utils/chat/textSegments';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Row } from '../common/Row';

const renderWord = ({ text, isMatch }, index) =>
    isMatch ? (
        <AppText key={index} variant="small" color="brandText" isBold>
            {text}
        </AppText>
    ) : (
        text
    );

/** A message outside its thread, which opens the thread at that message. The words of `query` stand out. */
export const MessageHitCard = ({ message, query = '' }) => {
    const navigation = useNavigation();
    const { threadId, seq, sender } = message;
    const words = getExcerptWords(getPlainText(message) || getMessagePreview(message), query);
    return (
        <Card onPress={() => navigation.popTo('Thread', { threadId, seq })} style={styles.card}>
            <Row>
                <Avatar person={sender} size={28} />
                <AppText variant="small" isBold numberOfLines={1} style={styles.name}>
                    {sender.displayName}
                </AppText>
                <AppText variant="caption" color="quiet">
                    {formatActivityTime(message.sentAt)}
                </AppText>
            </Row>
            <AppText variant="small" numberOfLines={3}>
                {words.map(renderWord)}
            </AppText>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 8 },
    name: { flex: 1 },
});
