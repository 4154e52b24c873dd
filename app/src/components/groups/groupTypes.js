export const GROUP_TYPE_DETAILS = {
    public: { icon: 'earth', joiningLabel: 'Open to all', hint: 'Anyone in the age range can join straight away.' },
    private: {
        icon: 'lock-closed',
        joiningLabel: 'By request',
        hint: "People ask to join or are invited. Outsiders can't see who is in.",
    },
    business: {
        icon: 'briefcase',
        joiningLabel: 'By request',
        hint: "For your customers, who can't see one another unless they choose to.",
    },
};
