import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { NameText } from '../common/NameText';
import { Row } from '../common/Row';

const MIN_TITLE_WIDTH = 110;

/** A title and an amount. An amount that would leave the title less than MIN_TITLE_WIDTH moves below it. */
export const AmountLine = ({ title, maxLineCount = 1, amount, amountColor }) => (
    <Row gap={0} wraps style={styles.line}>
        <NameText numberOfLines={maxLineCount} style={styles.title}>
            {title}
        </NameText>
        <AppText isBold color={amountColor}>
            {amount}
        </AppText>
    </Row>
);

const styles = StyleSheet.create({
    line: { alignItems: 'flex-start' },
    title: { flexGrow: 1, flexBasis: MIN_TITLE_WIDTH, marginRight: 8 },
});
