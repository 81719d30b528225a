import sharp from 'sharp';
import { createTestTeam } from '../support/factories';
import { createTestMedia, downloadFile, listStoredFiles, postMedia } from '../support/media';
import { generatePhoto, HEIC_PHOTO } from '../support/mediaFiles';
import { setUpTestApp } from '../support/testApp';

/** EXIF tag 0x8825 of type LONG, in either byte order. */
const GPS_DIRECTORY_ENTRY = /88250004|25880400/;

const context = setUpTestApp();
let team;

beforeAll(async () => {
    team = await createTestTeam(context);
});

async function readColorName(image, left, top) {
    const [red, , blue] = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
    return red > blue ? 'red' : 'blue';
}

describe.each(['jpeg', 'png', 'webp', 'heic'])('a %s photo', (format) => {
    let file;
    let media;

    beforeAll(async () => {
        file = format === 'heic' ? HEIC_PHOTO : await generatePhoto(format);
        media = await createTestMedia(context, team, { file });
    });

    test('is served as a JPEG of the same picture', async () => {
        const { body, type } = await downloadFile(context, media.url).expect(200);
        expect(type).toBe('image/jpeg');
        expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 128, height: 64 });
        expect([await readColorName(body, 10, 32), await readColorName(body, 118, 32)]).toEqual(['red', 'blue']);
    });

    test.each(['url', 'thumbUrl'])('loses its GPS tags at %s', async (urlField) => {
        const { body } = await downloadFile(context, media[urlField]).expect(200);
        const { exif, xmp, iptc } = await sharp(body).metadata();
        expect((await sharp(file).metadata()).exif.toString('hex')).toMatch(GPS_DIRECTORY_ENTRY);
        expect([exif, xmp, iptc]).toEqual([undefined, undefined, undefined]);
    });

    test('has no original on disk after processing', () => {
        expect(listStoredFiles(context, `items/${media.id}`).map((filePath) => filePath.split('/').at(-1))).toEqual([
            'full',
            'thumbnail',
        ]);
    });
});

test('turns a rotated JPEG upright', async () => {
    const media = await createTestMedia(context, team, { file: await generatePhoto('jpeg', 6) });
    const { body } = await downloadFile(context, media.url);
    expect(await sharp(body).metadata()).toMatchObject({ width: 64, height: 128 });
    expect(await readColorName(body, 32, 10)).toBe('red');
});

test('scales a large photo and its thumbnail down', async () => {
    const file = await sharp({ create: { width: 4000, height: 1000, channels: 3, background: 'green' } })
        .jpeg()
        .toBuffer();
    const media = await createTestMedia(context, team, { file });
    const downloads = await Promise.all([media.url, media.thumbUrl].map((url) => downloadFile(context, url)));
    const widths = await Promise.all(downloads.map(async ({ body }) => (await sharp(body).metadata()).width));
    expect(widths).toEqual([2560, 640]);
});

test('has no URLs while it is processing', async () => {
    const { body } = await postMedia(team, team.parent, await generatePhoto()).expect(201);
    expect(body).toMatchObject({ kind: 'photo', status: 'processing', url: null, thumbUrl: null });
});

test('a photo with damaged pixel data fails and keeps no file', async () => {
    const file = await generatePhoto('png');
    file.fill(0xff, file.indexOf('IDAT') + 4, file.indexOf('IEND') - 8);
    const media = await createTestMedia(context, team, { file });
    expect(media).toMatchObject({ status: 'failed', url: null });
    expect(listStoredFiles(context, `items/${media.id}`)).toEqual([]);
});

test('a photo is never a highlight', async () => {
    expect((await createTestMedia(context, team, { isHighlight: 'true' })).isHighlight).toBe(false);
});
