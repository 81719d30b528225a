/** Returns the six-digit code in the last message of the recording mailer. */
export function readLastCode(context) {
    return context.mailer.messages.at(-1).text.match(/\d{6}/)[0];
}
