import { useCustomerActions } from '../../../hooks/business/useCustomerActions';
import { ActionSheet } from '../../common/ActionSheet';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { FactTile } from '../../common/FactTile';
import { TileGrid } from '../../common/TileGrid';
import { describePrivacy } from './privacyDetails';

export const CustomerSheet = ({ dashboard, customer, ...sheetProps }) => {
    const actions = useCustomerActions(dashboard, customer);
    const { listing, location } = describePrivacy(customer);
    return (
        <ActionSheet title={customer.person.displayName} actions={actions} {...sheetProps}>
            <Column>
                <TileGrid>
                    <FactTile icon={listing.icon} label="To customers" value={listing.label} />
                    <FactTile icon={location.icon} label="Location" value={location.label} />
                </TileGrid>
                <AppText variant="caption" color="quiet">
                    Each member chooses their own privacy settings.
                </AppText>
            </Column>
        </ActionSheet>
    );
};
