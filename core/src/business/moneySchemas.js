import { z } from 'zod';
import { isCurrencyCode } from './currencies.js';
import { findAmountRangeError } from './money.js';
import { parseAmount } from './parseAmount.js';

const currencySchema = z
    .string('Choose a currency.')
    .trim()
    .toUpperCase()
    .refine(isCurrencyCode, { error: 'Choose a currency, such as EUR or GBP.', abort: true });

/** A request body with the fields of `shape`, `amountMinor` and `currency`. */
export const createMoneyInputSchema = (shape) =>
    z
        .object({ ...shape, amountMinor: z.number().int(), currency: currencySchema })
        .superRefine(({ amountMinor, currency }, context) => {
            const message = findAmountRangeError(amountMinor, currency);
            if (message) {
                context.addIssue({ code: 'custom', path: ['amountMinor'], message });
            }
        });

/** The form for createMoneyInputSchema(shape): it takes `amount` as typed text and outputs `amountMinor`. */
export const createMoneyFormSchema = (shape) =>
    z
        .object({ ...shape, amount: z.string(), currency: currencySchema })
        .superRefine(({ amount, currency }, context) => {
            const { error } = parseAmount(amount, currency);
            if (error) {
                context.addIssue({ code: 'custom', path: ['amount'], message: error });
            }
        })
        .transform(({ amount, ...fields }) => ({ ...fields, ...parseAmount(amount, fields.currency) }));
