import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '@sevenish/core/business/money';
import { canRemoveMember, hasPermission } from '@sevenish/core/groups/permissions';
import { useMemberMenuActions } from '../groups/useMemberMenuActions';
import { useOpenProfile } from '../useOpenProfile';

/** Returns the ActionSheet actions that the dashboard's viewer has for `customer`. */
export function useCustomerActions({ groupId, role, business }, customer) {
    const navigation = useNavigation();
    const openProfile = useOpenProfile();
    const memberActions = useMemberMenuActions(
        { id: groupId, type: 'business', role },
        canRemoveMember(role, customer.role) ? { ...customer, status: 'active' } : null,
    );
    const { person, balances } = customer;
    const params = { groupId, customerId: person.id, customerName: person.displayName };
    const canHandleMoney = hasPermission(role, 'manageMoney') && customer.role === 'customer';

    return [
        canHandleMoney && {
            icon: 'card-outline',
            title: 'Charge customer',
            onPress: () => navigation.navigate('ChargeCustomer', params),
        },
        canHandleMoney &&
            balances.length === 0 && {
                icon: 'cash-outline',
                title: 'Add credit',
                onPress: () =>
                    navigation.navigate('ChangeCredit', {
                        ...params,
                        kind: 'cash',
                        currency: business.defaultCurrency,
                    }),
            },
        ...balances.map(({ id, balanceMinor, currency }) => ({
            icon: 'wallet-outline',
            title: `Credit: ${formatMoney(balanceMinor, currency)}`,
            onPress: () => navigation.navigate('Ledger', { balanceId: id, groupId }),
        })),
        { icon: 'person-outline', title: 'Open profile', onPress: () => openProfile(person.id) },
        ...memberActions,
    ];
}
