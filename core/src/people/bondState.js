/** Returns "none", "incoming", "outgoing" or "bonded" for the `bond` of a memberSchema record. */
export function getBondState(bond) {
    if (!bond) {
        return 'none';
    }
    return bond.status === 'accepted' ? 'bonded' : bond.direction;
}
