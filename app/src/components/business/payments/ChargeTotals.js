import { CHARGE_STATUSES } from '@sevenish/core/business/chargeSchemas';
import { formatMoney } from '@sevenish/core/business/money';
import { formatCount } from '@sevenish/core/common/text';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { FigureTile } from '../../common/FigureTile';
import { TileGrid } from '../../common/TileGrid';
import { HeroCard } from '../HeroCard';
import { CHARGE_STATUS_PROPS } from './chargeStatuses';
import { TakingsChart } from './TakingsChart';

const TILE_STATUSES = CHARGE_STATUSES.filter((status) => status !== 'paid');

// A longer amount would wrap between its digits in half of a 320-point screen.
const MAX_HALF_WIDTH_AMOUNT_LENGTH = 11;

/** One currency's totals by status, and its takings chart. */
export const ChargeTotals = ({ totals: { currency, statuses, months } }) => {
    const getFigureProps = (status) => ({
        value: formatMoney(statuses[status].amountMinor, currency),
        caption: formatCount(statuses[status].count, 'charge'),
    });
    const tiles = TILE_STATUSES.filter((status) => statuses[status].count > 0).map((status) => ({
        ...CHARGE_STATUS_PROPS[status],
        ...getFigureProps(status),
    }));
    const TileLayout = tiles.some((tile) => tile.value.length > MAX_HALF_WIDTH_AMOUNT_LENGTH) ? Column : TileGrid;

    return (
        <>
            <HeroCard icon="trending-up" label="Paid in total" {...getFigureProps('paid')} />
            {statuses.paid.count > 0 ? <TakingsChart months={months} currency={currency} /> : null}
            {tiles.length > 0 ? (
                <TileLayout>
                    {tiles.map((tile) => (
                        <FigureTile key={tile.label} {...tile} />
                    ))}
                </TileLayout>
            ) : null}
            <AppText role="heading" aria-level={2} variant="subtitle">
                Latest charges
            </AppText>
        </>
    );
};
