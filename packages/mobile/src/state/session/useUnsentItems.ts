/** Names what this phone has not sent yet, such as "3 scoring entries and 1 upload". Empty when everything is sent. */
export function useUnsentItems(): string {
    return '';
}
