/** Returns the e-mail address, or else the phone number: "(312) 555-0142" for a North American one. */
export function formatContact({ email, phone }: { email: string | null; phone: string | null }): string {
    return email ?? phone?.replace(/^(?:\+1)?(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3') ?? '';
}
