import { CREDIT_KIND_LABELS } from '@sevenish/core/business/creditSchemas';
import { formatMoney } from '@sevenish/core/business/money';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { HeroCard } from '../HeroCard';

export const CreditTotalsCard = ({ totals: { currency, balanceMinor, chargeMinor, cashMinor, spentMinor } }) => {
    const styles = useStyles();
    const amountsByKind = { charge: chargeMinor, cash: cashMinor, spend: spentMinor };
    return (
        <HeroCard
            icon="wallet"
            label="Unspent credit"
            value={formatMoney(balanceMinor, currency)}
            caption="In all your business groups"
        >
            <Column gap={4} style={styles.breakdown}>
                {Object.entries(amountsByKind).map(([kind, amountMinor]) => (
                    <Row key={kind} gap={2} wraps style={styles.line}>
                        <AppText variant="small" color="onGradient">
                            {CREDIT_KIND_LABELS[kind]}
                        </AppText>
                        <AppText variant="small" color="onGradient" isBold>
                            {formatMoney(amountMinor, currency)}
                        </AppText>
                    </Row>
                ))}
            </Column>
        </HeroCard>
    );
};

const useStyles = createThemedStyles((colors) => ({
    breakdown: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.onGradientTint },
    line: { justifyContent: 'space-between' },
}));
