import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { ApiError } from '../../errors';

/** Returns the number in E.164. A number without a country code is read as North American. */
export function parsePhone(typedPhone: string): string {
    const phoneNumber = parsePhoneNumberFromString(typedPhone, 'US');
    if (!phoneNumber?.isPossible()) throw new ApiError(400, 'INVALID_PHONE', 'phone is not a possible phone number');
    return phoneNumber.number;
}

/** Gateways address a North American number by its ten digits, and any other number with its country code. */
export function formatSmsAddress(phone: string, gatewayDomain: string): string {
    return `${phone.replace(/^\+1?/, '')}@${gatewayDomain}`;
}
