import { mediaFeature } from '../../src/features/media';
import { createTestTeam } from '../support/factories';
import { createTestMedia, postMedia } from '../support/media';
import { HEIC_PHOTO } from '../support/mediaFiles';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp({ FFMPEG_PATH: '/nonexistent/ffmpeg', FFPROBE_PATH: '/nonexistent/ffprobe' });

test('the server says at start that ffmpeg is missing', async () => {
    const warn = jest.fn();
    await mediaFeature.start({ ...context.dependencies, logger: { warn } });
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('FFMPEG_PATH=/nonexistent/ffmpeg'));
});

test('photos still work', async () => {
    expect((await createTestMedia(context, await createTestTeam(context), { file: HEIC_PHOTO })).status).toBe('ready');
});

test('a video is refused with the reason', async () => {
    const team = await createTestTeam(context);
    const { body } = await postMedia(team, team.coach, Buffer.from('\0\0\0\x18ftypmp42')).expect(422);
    expect(body.code).toBe('VIDEO_UNAVAILABLE');
});
