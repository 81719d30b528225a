import type { FileServices } from '../../src/services/device/file';

export const fakeFileServices: FileServices = {
    pickDocument() {
        return new Promise((resolve) => {
            const input = Object.assign(document.createElement('input'), { type: 'file' });
            input.addEventListener('cancel', () => resolve(null));
            input.addEventListener('change', () => {
                const file = input.files?.[0];
                resolve(file ? { name: file.name, content: file, release: () => input.remove() } : null);
            });
            input.click();
        });
    },
    async shareFile({ fileName, mimeType, bytes }) {
        const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
};
