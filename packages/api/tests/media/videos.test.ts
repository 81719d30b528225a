import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { randomUUID } from 'node:crypto';
import { registerHighlightVideo, updateHighlightVideo } from '../../src/services/media/highlight.service';
import { createTestPlayer, createTestTeam } from '../support/factories';
import { createTestMedia, downloadFile, listTeamMedia, postMedia } from '../support/media';
import { generateVideo, probeFile } from '../support/mediaFiles';
import { describeWithPrograms } from '../support/programs';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
let team;

beforeEach(async () => {
    team = await createTestTeam(context);
});

describeWithPrograms(['ffmpeg'], 'uploaded videos', () => {
    const LANDSCAPE = { width: 128, height: 72 };
    const PORTRAIT = { width: 72, height: 128 };

    test.each([
        [{ codec: 'h264', container: 'mp4', hasSound: true }, LANDSCAPE],
        [{ codec: 'h264', container: 'mov', isRotated: true }, PORTRAIT],
        [{ codec: 'hevc', container: 'mov', hasSound: true, isRotated: true }, PORTRAIT],
        [{ codec: 'hevc', container: 'mp4', size: '72x128' }, PORTRAIT],
        [{ codec: 'hevcHdr', container: 'mov', hasSound: true }, LANDSCAPE],
    ])('%j becomes an upright H.264 MP4 with a thumbnail', async (options, expectedSize) => {
        const media = await createTestMedia(context, team, { file: generateVideo(options) });
        const { body, type } = await downloadFile(context, media.url).expect(200);
        const { streams } = probeFile(body);
        expect(type).toBe('video/mp4');
        expect(streams.map((stream) => stream.codec_name)).toEqual(options.hasSound ? ['h264', 'aac'] : ['h264']);
        expect(streams[0]).toMatchObject({ ...expectedSize, pix_fmt: 'yuv420p' });
        expect(streams[0].side_data_list?.find((sideData) => sideData.rotation)).toBeUndefined();
        expect(await sharp((await downloadFile(context, media.thumbUrl)).body).metadata()).toMatchObject(expectedSize);
    });

    test('tone-maps HDR to standard range', async () => {
        const media = await createTestMedia(context, team, { file: generateVideo({ codec: 'hevcHdr' }) });
        expect(probeFile((await downloadFile(context, media.url)).body).streams[0].color_transfer).toBe('bt709');
    });

    test.each(['mov', 'mp4'])('removes the location from a %s', async (container) => {
        const file = generateVideo({ container });
        const media = await createTestMedia(context, team, { file });
        expect(JSON.stringify(probeFile(file))).toContain('41.878');
        expect(JSON.stringify(probeFile((await downloadFile(context, media.url)).body))).not.toContain('41.878');
    });

    test('puts the index first, so that playback starts before the download ends', async () => {
        const { body } = await downloadFile(context, (await createTestMedia(context, team, { file: generateVideo() })).url);
        expect(body.indexOf('moov')).toBeLessThan(body.indexOf('mdat'));
    });

    test('a video with damaged frames fails', async () => {
        const file = generateVideo();
        file.fill(0xff, file.indexOf('mdat') + 4, file.lastIndexOf('moov') - 4);
        expect((await createTestMedia(context, team, { file })).status).toBe('failed');
    });

    test('the highlight feed lists only flagged videos that are ready', async () => {
        const file = generateVideo();
        const highlight = await createTestMedia(context, team, { file, isHighlight: 'true' });
        await createTestMedia(context, team, { file });
        await postMedia(team, team.coach, file, { isHighlight: 'true' }).expect(201);
        expect((await listTeamMedia(team, { isHighlight: true })).items.map(({ id }) => id)).toEqual([highlight.id]);
    });
});

describeWithPrograms(['ffmpeg'], 'videos that the server makes', () => {
    function registerClip(playerIds = []) {
        return context.mediaStorage.withTemporaryDirectory(async (directory) => {
            const sourcePath = path.join(directory, 'clip.mp4');
            await writeFile(sourcePath, generateVideo());
            return registerHighlightVideo(context.dependencies, { teamId: team.id, sourcePath, caption: 'Single', playerIds });
        });
    }

    test('are ready highlights without an uploader, tagged with the team’s own players', async () => {
        const player = await createTestPlayer(team);
        await registerClip([player.id, randomUUID()]);
        expect((await listTeamMedia(team, { isHighlight: true })).items).toMatchObject([
            { status: 'ready', uploaderId: null, playerIds: [player.id], durationSec: 1, canEdit: false },
        ]);
    });

    test('notify each member once within 10 minutes', async () => {
        await registerClip();
        await registerClip();
        expect(context.pushGateway.messages.filter(({ teamId }) => teamId === team.id)).toHaveLength(3);
    });

    test('take the caption of a corrected play', async () => {
        await updateHighlightVideo(context.dependencies, await registerClip(), { caption: 'Double', playerIds: [] });
        expect((await listTeamMedia(team)).items[0].caption).toBe('Double');
    });
});
