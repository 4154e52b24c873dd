import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useOpenLegalPage } from '../../hooks/accounts/useOpenLegalPage';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { FieldFrame } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

export const TermsField = ({ value, onChange, error }) => {
    const openLegalPage = useOpenLegalPage();
    const linkProps = { role: 'link', variant: 'plain', isCompact: true, style: styles.link };
    return (
        <Column gap={0}>
            <FieldFrame error={error}>
                <Touchable
                    role="checkbox"
                    aria-checked={value}
                    onPress={() => onChange(!value)}
                    style={styles.checkbox}
                >
                    <Icon name={value ? 'checkbox' : 'square-outline'} size={26} color={value ? 'brand' : 'quiet'} />
                    <AppText style={styles.label}>I accept the terms and privacy policy</AppText>
                </Touchable>
            </FieldFrame>
            <Row wraps gap={0} style={styles.links}>
                <Button label="Read the terms" onPress={() => openLegalPage('terms')} {...linkProps} />
                <Button label="Privacy policy" onPress={() => openLegalPage('privacy')} {...linkProps} />
            </Row>
        </Column>
    );
};

const styles = StyleSheet.create({
    checkbox: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: MIN_TOUCH_SIZE },
    label: { flex: 1 },
    links: { paddingLeft: 28 },
    link: { paddingHorizontal: 8 },
});
