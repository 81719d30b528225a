import { readFileSync } from 'node:fs';
import { randomInt } from 'node:crypto';
import { expect } from '@playwright/test';
import { SERVER_LOG_PATH } from './addresses';

/** Returns ten digits. The gateway address of the number is `<digits>@sms.homestand.test`. */
export function generatePhone() {
    return `312${randomInt(2_000_000, 10_000_000)}`;
}

function findLastCode(address) {
    const lines = readFileSync(SERVER_LOG_PATH, 'utf8').split('\n');
    return lines.findLast((line) => line.startsWith(`Mail to ${address}:`))?.match(/\| (\d{6}) /)?.[1];
}

/** Returns the code that the dev entry logged instead of mailing it to `address`. */
export async function readMailedCode(address) {
    await expect.poll(() => findLastCode(address)).toBeDefined();
    return findLastCode(address);
}
