/** Sending only these keeps what someone else changed while the form was open. */
export const pickChangedValues = (values, initialValues) =>
    Object.fromEntries(
        Object.entries(values).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name])),
    );
